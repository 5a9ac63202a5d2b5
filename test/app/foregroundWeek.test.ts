import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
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

function getSignLamp() {
  return within(screen.getByTestId('sign-tile')).getByTestId(/^lamp-/).props.testID;
}

describe('a door sign that stays in the foreground for over a week, with 30 outages', () => {
  const periods = [];
  let refreshCount;

  beforeAll(async () => {
    const { phone, share, relay, clock } = await startPairedPhone('free');
    const { follows, presence } = phone.runtime;
    const subscriptionCounters = [follows.state, presence.people, presence.connection].map(
      trackSubscriptions,
    );
    const app = await renderApp(phone);
    await app.pressButton('Door sign');
    await app.pressButton('Start door sign');
    const outages = [
      () => phone.setSystemState({ hasNetwork: false }),
      () => relay.latestSocket.closeFromRelay(),
      () => (relay.latestSocket.isHalfOpen = true),
    ];

    for (let periodIndex = 0; periodIndex < PERIOD_COUNT; periodIndex += 1) {
      const status = periodIndex % 2 === 0 ? 'video' : 'free';
      relay.isReachable = false;
      await app.runAction(outages[periodIndex % outages.length]);
      share.reportStatus(status);
      await app.advanceTime(5 * MINUTE);
      const outageLamp = getSignLamp();

      await app.runAction(() => phone.setSystemState({ hasNetwork: true }));
      await app.advanceTime(PERIOD_DURATION_MS);
      const resourceCounts = [
        clock.countTimers(),
        phone.controls.countListeners(),
        ...subscriptionCounters.map(countSubscriptions => countSubscriptions()),
      ];
      periods.push({ status, outageLamp, finalLamp: getSignLamp(), resourceCounts });
    }
    refreshCount = relay.getRequests('refreshToken').length;
  }, 600_000);

  it('is unlit during every outage', () => {
    expect(periods.filter(period => period.outageLamp.endsWith('-outline'))).toHaveLength(
      PERIOD_COUNT,
    );
  });

  it('shows the reported status after every outage', () => {
    expect(periods.map(period => period.finalLamp)).toEqual(
      periods.map(({ status }) => `lamp-${status}-lit`),
    );
  });

  it('refreshes its token once', () => {
    expect(refreshCount).toBe(1);
  });

  it('ends with as many timers and listeners as after the first outage', () => {
    expect(periods.at(-1).resourceCounts).toEqual(periods[0].resourceCounts);
  });
});
