import { useIsFocused } from '@react-navigation/native';
import { GlowFill } from '@shared/components/GradientFill';
import type { QrScannerProps } from '@shared/device/deviceServices';
import { useAppDependencies } from '@shared/state/appDependencies';
import { palettes } from '@shared/theme/tokens';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const FRAME_CORNERS_PATH =
  'M2 25V13A11 11 0 0 1 13 2H25M75 2H87A11 11 0 0 1 98 13V25M98 75V87A11 11 0 0 1 87 98H75M25 98H13A11 11 0 0 1 2 87V75';

interface ViewfinderProps extends Omit<QrScannerProps, 'isActive'> {
  hasPermission: boolean;
}

export function Viewfinder({ hasPermission, ...scannerProps }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { QrScanner, lifecycle } = useAppDependencies().device;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isForeground);

  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.viewfinder')}
      className="min-h-[180px] grow overflow-hidden rounded-panel bg-card"
    >
      <GlowFill color="brand" opacity={0.22} />
      {hasPermission && (
        <View className="absolute inset-0">
          <QrScanner {...scannerProps} isActive={isFocused && isForeground} />
        </View>
      )}
      <View className="pointer-events-none absolute inset-[17%]">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          {/* The dark outline keeps the frame visible over a white desktop screen. */}
          <Path
            d={FRAME_CORNERS_PATH}
            stroke={palettes.dark.deep}
            strokeOpacity={0.5}
            strokeWidth={3.2}
          />
          <Path d={FRAME_CORNERS_PATH} stroke={palettes.dark.brand} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}
