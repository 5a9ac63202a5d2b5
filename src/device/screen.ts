import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { NativeModules } from 'react-native';
import type { ScreenControl } from '@shared/device/deviceServices';

/** Implemented in BacklightModule.swift and BacklightModule.kt. */
interface Backlight {
  setDimmed(isDimmed: boolean): void;
}

function getBacklight(): Backlight {
  return NativeModules.DoorlightBacklight;
}

export const screen: ScreenControl = {
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  setDimmed: isDimmed => getBacklight().setDimmed(isDimmed),
};
