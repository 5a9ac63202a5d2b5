import { AppState } from 'react-native';
import type { AppLifecycle } from '@shared/device/deviceServices';

// iOS's `inactive` counts as background: it precedes a lock and the app switcher's snapshot, and
// the process may be suspended before a later event is rendered.
export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
