import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { palettes } from '../theme/tokens';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

const SCRIM_COLOR = `${palettes.dark.deep}B8`;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is visible for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, onConfirm, onCancel } = props;
  const { t } = useTranslation();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        style={{ backgroundColor: SCRIM_COLOR }}
        contentContainerClassName="grow items-center justify-center px-5 py-14"
        alwaysBounceVertical={false}
      >
        <View
          className="w-full max-w-[400px] gap-3 rounded-panel bg-card p-6"
          onAccessibilityEscape={onCancel}
        >
          <AppText headingLevel={1} variant="title">
            {title}
          </AppText>
          <AppText color="quiet">{message}</AppText>
          <View className="mt-3 flex-row flex-wrap gap-3">
            <PillButton
              variant="secondary"
              label={t('actions.cancel')}
              onPress={onCancel}
              className="grow"
            />
            <PillButton
              variant="destructive"
              label={confirmLabel}
              onPress={onConfirm}
              className="grow"
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
