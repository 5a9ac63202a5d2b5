import { useAppDependencies } from '@shared/state/appDependencies';
import { useEffect, useState } from 'react';

export type CameraAccess = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Requests the camera permission. Returns the result and a function to report a camera failure. */
export function useCameraAccess(): [CameraAccess, () => void] {
  const { permissions, lifecycle } = useAppDependencies().device;
  const [access, setAccess] = useState<CameraAccess>('pending');

  useEffect(() => {
    const applyResult = (isGranted: boolean): void => setAccess(isGranted ? 'granted' : 'denied');
    void permissions.requestPermission('camera').then(applyResult);

    // The user may be back from the system settings. A prompt also leaves the foreground, so
    // requesting here would loop.
    return lifecycle.onForegroundChange(isForeground => {
      if (isForeground) void permissions.checkPermission('camera').then(applyResult);
    });
  }, [permissions, lifecycle]);

  return [access, () => setAccess('unavailable')];
}
