import { Banner } from '@shared/components/Banner';
import { PillButton } from '@shared/components/PillButton';
import { useAppDependencies } from '@shared/state/appDependencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAlertService } from '../hooks/useAlertService';

export function PermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useAppDependencies().device;
  const { isDenied } = useStore(useAlertService().permission.state);
  if (!isDenied) return null;

  return (
    <Banner tone="warning" icon="notifications-off" message={t('alerts.permissionDenied')}>
      <PillButton
        size="compact"
        label={t('actions.openSettings')}
        onPress={() => void permissions.openSystemSettings()}
      />
    </Banner>
  );
}
