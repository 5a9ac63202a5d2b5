import { useFollowService } from '@features/follows';
import type { Person } from '@features/presence';
import { AppText } from '@shared/components/AppText';
import { IconButton } from '@shared/components/IconButton';
import { PillButton } from '@shared/components/PillButton';
import { NameField } from '@shared/names/NameField';
import { useNameDrafts, useNameForm } from '@shared/names/useNameForm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface RenameFormProps {
  person: Person;
  onClose: () => void;
}

function RenameForm({ person, onClose }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { updateFollow } = useFollowService();
  const form = useNameForm(person.followId, person.displayName);

  function closeForm(): void {
    form.discardDraft();
    onClose();
  }

  function saveName(): void {
    form.submitName(displayName => {
      updateFollow(person.followId, { displayName });
      closeForm();
    });
  }

  return (
    <View className="mb-3 w-full gap-3">
      <NameField form={form} onSubmit={saveName} />
      <View className="flex-row flex-wrap gap-3">
        <PillButton
          size="compact"
          variant="secondary"
          label={t('actions.cancel')}
          onPress={closeForm}
          className="grow"
        />
        <PillButton
          size="compact"
          label={t('actions.save')}
          isDisabled={!form.isValid}
          onPress={saveName}
          className="grow"
        />
      </View>
    </View>
  );
}

interface EditableNameProps {
  person: Person;
  onRenameStart: () => void;
}

export function EditableName({ person, onRenameStart }: EditableNameProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(useNameDrafts().has(person.followId));

  function startRename(): void {
    setIsEditing(true);
    onRenameStart();
  }

  if (isEditing) return <RenameForm person={person} onClose={() => setIsEditing(false)} />;

  return (
    <View className="max-w-full flex-row items-center pl-5">
      <AppText headingLevel={1} variant="headline" className="shrink text-center">
        {person.displayName}
      </AppText>
      <IconButton icon="edit" label={t('actions.rename')} onPress={startRename} />
    </View>
  );
}
