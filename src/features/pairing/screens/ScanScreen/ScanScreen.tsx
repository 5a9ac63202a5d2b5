import type { PairingPayload } from '@doorlight/protocol';
import { AppText } from '@shared/components/AppText';
import { Notice } from '@shared/components/Notice';
import { PillButton } from '@shared/components/PillButton';
import { StackScreen } from '@shared/components/StackScreen';
import type { ScreenProps } from '@shared/navigation/routes';
import { useAppDependencies } from '@shared/state/appDependencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasteCodeForm } from '../../components/PasteCodeForm';
import { Viewfinder } from '../../components/Viewfinder';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useDecodeHandler } from '../../hooks/useDecodeHandler';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { haptics, permissions } = useAppDependencies().device;
  const [cameraAccess, reportCameraFailure] = useCameraAccess();
  const canScan = cameraAccess === 'pending' || cameraAccess === 'granted';

  function acceptCode(payload: PairingPayload): void {
    // Validation is asynchronous, so the user may have left this screen.
    if (!navigation.isFocused()) return;
    haptics.playSuccess();
    navigation.replace('NamePerson', { payload });
  }

  const handleDecode = useDecodeHandler(acceptCode);

  return (
    <StackScreen title={t('scan.title')}>
      {canScan && (
        <>
          <Viewfinder
            hasPermission={cameraAccess === 'granted'}
            onDecode={handleDecode}
            onError={reportCameraFailure}
          />
          <AppText color="quiet" className="my-2 text-center">
            {t('scan.instructions')}
          </AppText>
        </>
      )}
      {cameraAccess === 'denied' && (
        <Notice
          icon="no-photography"
          title={t('scan.deniedTitle')}
          message={t('scan.deniedMessage')}
        >
          <PillButton
            variant="secondary"
            icon="settings"
            label={t('actions.openSettings')}
            onPress={() => void permissions.openSystemSettings()}
            className="mt-2"
          />
        </Notice>
      )}
      {cameraAccess === 'unavailable' && (
        <Notice
          icon="no-photography"
          title={t('scan.unavailableTitle')}
          message={t('scan.unavailableMessage')}
        />
      )}
      <PasteCodeForm isAlwaysOpen={!canScan} onAccept={acceptCode} />
    </StackScreen>
  );
}
