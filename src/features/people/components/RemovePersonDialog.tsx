import { useFollowService } from '@features/follows';
import type { Person } from '@features/presence';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface RemovePersonDialogProps {
  person: Person;
  onClose: () => void;
}

export function RemovePersonDialog({ person, onClose }: RemovePersonDialogProps): ReactElement {
  const { t } = useTranslation();
  const { removeFollow } = useFollowService();

  function confirmRemoval(): void {
    onClose();
    removeFollow(person.followId);
  }

  return (
    <ConfirmDialog
      title={t('remove.title', { name: person.displayName })}
      message={t('remove.message')}
      confirmLabel={t('actions.remove')}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}
