import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppDependencies } from '../state/appDependencies';
import { createTimer } from './timer';

/** Returns the wall time, rounded down to a whole number of minutes after `originMs`. */
export function useMinuteClock(originMs: number): number {
  const { clock, device } = useAppDependencies();

  const getRoundedTime = useCallback(() => {
    const elapsedMinutes = Math.floor((clock.getWallTime() - originMs) / millisecondsInMinute);
    return originMs + Math.max(0, elapsedMinutes) * millisecondsInMinute;
  }, [clock, originMs]);

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = createTimer(clock);
      function handleTick(): void {
        timer.start(handleTick, getRoundedTime() + millisecondsInMinute - clock.getWallTime());
        onTick();
      }
      handleTick();
      // Timers do not advance while the device sleeps.
      const unsubscribe = device.lifecycle.onForegroundChange(handleTick);
      return () => {
        timer.cancel();
        unsubscribe();
      };
    },
    [clock, device, getRoundedTime],
  );

  return useSyncExternalStore(subscribeToTicks, getRoundedTime);
}
