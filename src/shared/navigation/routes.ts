import type { PairingPayload } from '@doorlight/protocol';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  /** `followId` is the person selected beside the list, in a wide window. */
  Home: { followId?: string } | undefined;
  PersonDetail: { followId?: string };
  Scan: undefined;
  /** `resumedName` continues a claim that was interrupted by the end of the process. */
  NamePerson: { payload: PairingPayload; resumedName?: string };
  Settings: undefined;
  WidgetGuide: undefined;
  About: undefined;
  DoorSignSetup: undefined;
  DoorSign: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
