import { HOUR, MINUTE } from '../support/testClock';
import { startPairedPhone } from '../support/testPhone';

const PERIOD_COUNT = 30;
const PERIOD_DURATION_MS = 6 * HOUR;

/** Returns a function that counts the subscriptions to `store` made from now on and still open. */
function trackSubscriptions(store) {
  const openListeners = new Set();
  const { subscribe } = store;
  store.subscribe = listener => {
    const unsubscribe = subscribe(listener);
    openListeners.add(listener);
    return () => openListeners.delete(listener) && unsubscribe();
  };
  return () => openListeners.size;
}

describe('a door sign that stays in the foreground for over a week, with 30 outages', () => {
  const periods = [];
  let refreshCount;

  beforeAll(async () => {
    const { phone, share, relay, clock } = await startPairedPhone('free');
    const countSubscriptions = trackSubscriptions(phone.runtime.follows.state);
    const outages = [
      () => phone.setSystemState({ hasNetwork: false }),
      () => relay.latestSocket.closeFromRelay(),
      () => (relay.latestSocket.isHalfOpen = true),
    ];

    for (let periodIndex = 0; periodIndex < PERIOD_COUNT; periodIndex += 1) {
      const status = periodIndex % 2 === 0 ? 'video' : 'free';
      relay.isReachable = false;
      await outages[periodIndex % outages.length]();
      share.reportStatus(status);
      await clock.advance(5 * MINUTE);
      const outageLamp = phone.getLamp('Kitchen');

      await phone.setSystemState({ hasNetwork: true });
      await clock.advance(PERIOD_DURATION_MS);
      const resourceCounts = [
        clock.countTimers(),
        phone.controls.countListeners(),
        countSubscriptions(),
      ];
      periods.push({ status, outageLamp, finalLamp: phone.getLamp('Kitchen'), resourceCounts });
    }
    refreshCount = relay.getRequests('refreshToken').length;
  }, 300_000);

  it('is unlit during every outage', () => {
    expect(periods.filter(period => period.outageLamp.endsWith('-outline'))).toHaveLength(
      PERIOD_COUNT,
    );
  });

  it('shows the reported status after every outage', () => {
    expect(periods.map(period => period.finalLamp)).toEqual(
      periods.map(({ status }) => `${status}-lit`),
    );
  });

  it('refreshes its token once', () => {
    expect(refreshCount).toBe(1);
  });

  it('ends with as many timers and listeners as after the first outage', () => {
    expect(periods.at(-1).resourceCounts).toEqual(periods[0].resourceCounts);
  });
});
