import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../test/support/renderApp';
import { MINUTE, SECOND } from '../../../../../test/support/testClock';
import { startPairedPhone, startTestPhone } from '../../../../../test/support/testPhone';

const getRowSentences = () =>
  screen.getAllByTestId('person-row').map(row => row.props.accessibilityLabel);

describe('Home', () => {
  it('gives each row one sentence for a screen reader', async () => {
    const { phone, clock } = await startPairedPhone('video');
    await clock.advance(12 * MINUTE);

    await renderApp(phone);

    expect(getRowSentences()).toEqual(['Kitchen, On video call, 12 min']);
  });

  it('ticks the "since" time', async () => {
    const { phone } = await startPairedPhone('free');
    const app = await renderApp(phone);

    await app.advanceTime(65 * MINUTE);

    expect(screen.getByText('Not on a call · 1 h 5 min')).toBeVisible();
  });

  it('fetches the statuses on pull to refresh', async () => {
    const { phone, relay } = await startPairedPhone();
    const app = await renderApp(phone);

    await app.runAction(screen.getByTestId('people-list').props.refreshControl.props.onRefresh);

    expect(relay.getRequests('fetchStatuses')).toHaveLength(1);
  });

  it('shows the offline banner without a network', async () => {
    const { phone } = await startPairedPhone();
    const app = await renderApp(phone);

    await app.runAction(() => phone.setSystemState({ hasNetwork: false }));

    expect(screen.getByText('No network. This is what was last known.')).toBeVisible();
  });

  it('shows "Reconnecting…" after 10 s of failure', async () => {
    const { phone, relay } = await startPairedPhone();
    relay.isReachable = false;
    relay.latestSocket.closeFromRelay();
    const app = await renderApp(phone);

    await app.advanceTime(9 * SECOND);
    expect(screen.queryByText('Reconnecting…')).toBeNull();
    await app.advanceTime(SECOND);
    expect(screen.getByText('Reconnecting…')).toBeVisible();
  });

  it('disables "+" at 20 people and says why', async () => {
    const phone = await startTestPhone();
    for (let index = 1; index <= 20; index += 1) await phone.followNewShare(`Room ${index}`);

    await renderApp(phone);

    expect(screen.getByRole('button', { name: 'Add person' })).toBeDisabled();
    expect(screen.getByText(/You follow 20 people, which is the limit/)).toBeVisible();
  });

  it('announces a status change to a screen reader', async () => {
    const { phone, share } = await startPairedPhone('free');

    share.reportStatus('audio');

    expect(phone.getSystemState().lastAnnouncement).toBe('Kitchen, On audio call, just now');
  });
});

describe('Person detail', () => {
  async function openDetail(phone) {
    const app = await renderApp(phone);
    await app.pressButton(/^Kitchen,/);
    return app;
  }

  it('shows the start time, the duration and the connection state', async () => {
    const { phone, clock } = await startPairedPhone('video');
    await clock.advance(12 * MINUTE);

    await openDetail(phone);

    expect(screen.getByText('Since 12:00 · 12 min')).toBeVisible();
    expect(screen.getByText('Live')).toBeVisible();
  });

  it('explains a revoked follow and offers Remove', async () => {
    const { phone, share } = await startPairedPhone();
    share.revokeViewer();

    await openDetail(phone);

    expect(screen.getByText('This person stopped sharing with you')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Remove' })).toBeEnabled();
  });

  it('keeps the person when the removal is cancelled', async () => {
    const { phone } = await startPairedPhone();
    const app = await openDetail(phone);

    await app.pressButton('Remove');
    await app.pressButton('Cancel');

    expect(phone.getNames()).toEqual(['Kitchen']);
  });

  it('keeps an unsaved name after leaving the screen', async () => {
    const { phone } = await startPairedPhone();
    const app = await openDetail(phone);
    await app.pressButton('Rename');
    await app.enterText('Name', 'Pantr');

    await app.pressButton('Back');
    await app.pressButton(/^Kitchen,/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pantr');
  });

  it('offers the call-end alert only during a call', async () => {
    const { phone, share } = await startPairedPhone('free');
    const app = await openDetail(phone);
    expect(screen.queryByText('Tell me when this call ends')).toBeNull();

    await app.runAction(() => share.reportStatus('audio'));

    expect(screen.getByText('Tell me when this call ends')).toBeVisible();
  });

  it.each([
    ['ios', 1],
    ['android', 0],
  ])('on %s shows %i note that a locked device learns late', async (platform, noteCount) => {
    const { phone } = await startPairedPhone('video', { platform });
    const app = await openDetail(phone);

    await app.pressButton('Tell me when this call ends');

    expect(screen.getByRole('button', { name: 'Stop waiting' })).toBeVisible();
    expect(screen.queryAllByText(/next background refresh/)).toHaveLength(noteCount);
  });
});
