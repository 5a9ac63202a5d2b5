import {
  getDocument,
  getFrame,
  listLamps,
  revealMissedChange,
  startPublishedPhone,
} from '../../../../test/glances/glanceHelpers';
import { DAY, HOUR, MINUTE, SECOND } from '../../../../test/support/testClock';

const getLamps = (phone, options?) => listLamps(getFrame(phone, options));

async function countPublications(phone, action) {
  const initialCount = phone.getSystemState().publicationCount;
  await action();
  return phone.getSystemState().publicationCount - initialCount;
}

function failNextPublication(phone) {
  const { glances } = phone.runtime.dependencies.device;
  jest.spyOn(glances, 'publishDocument').mockRejectedValueOnce(new Error('The disk is full.'));
}

describe('in the foreground', () => {
  test('publishes a status change', async () => {
    const { phone, share, clock } = await startPublishedPhone();
    share.reportStatus('video');
    await clock.advance(SECOND);
    expect(getLamps(phone)).toEqual(['Kitchen video-lit']);
  });

  test('publishes a rename', async () => {
    const { phone, clock } = await startPublishedPhone();
    phone.runtime.follows.updateFollow(phone.getFollowId('Kitchen'), { displayName: 'Office' });
    await clock.advance(SECOND);
    expect(getLamps(phone)).toEqual(['Office free-lit']);
  });

  test('publishes a removal', async () => {
    const { phone, clock } = await startPublishedPhone();
    phone.runtime.follows.removeFollow(phone.getFollowId('Kitchen'));
    await clock.advance(SECOND);
    expect(getDocument(phone).people).toEqual([]);
  });

  test('publishes a revoked person without a status or a token reference', async () => {
    const { phone, share, clock } = await startPublishedPhone();
    share.revokeViewer();
    await clock.advance(SECOND);
    expect(getDocument(phone).people).toMatchObject([
      { status: 'revoked', snapshot: null, tokenReference: null },
    ]);
  });

  test('publishes a token refresh, which makes the watch ask for the new token', async () => {
    const { phone, clock } = await startPublishedPhone('offline');
    const previousReference = getDocument(phone).people[0].tokenReference;
    phone.options.clockSkewMs = 7 * DAY;
    await clock.advance(15 * SECOND);
    expect(getDocument(phone).people[0].tokenReference).not.toEqual(previousReference);
  });

  test('dates a heartbeat timeout after any response that still had the status', async () => {
    const { phone, share, clock } = await startPublishedPhone();
    const relayTimeMs = clock.getWallTime() + 90 * SECOND;
    share.stopHeartbeats();
    await clock.advance(91 * SECOND);
    expect(getDocument(phone).people).toMatchObject([
      { status: 'offline', snapshot: { relayTimeMs } },
    ]);
  });

  test('does not publish for heartbeats', async () => {
    const { phone, clock } = await startPublishedPhone();
    expect(await countPublications(phone, () => clock.advance(100 * SECOND))).toBe(0);
  });

  test('publishes a burst of changes once', async () => {
    const { phone, share, clock } = await startPublishedPhone();
    const publicationCount = await countPublications(phone, async () => {
      for (const status of ['video', 'audio', 'free']) {
        share.reportStatus(status);
        await clock.advance(10);
      }
      await clock.advance(SECOND);
    });
    expect(publicationCount).toBe(1);
  });

  test('retries a failed publication', async () => {
    const { phone, share, clock } = await startPublishedPhone();
    failNextPublication(phone);
    share.reportStatus('video');
    await clock.advance(6 * SECOND);
    expect(getLamps(phone)).toEqual(['Kitchen video-lit']);
  });

  test('does not light an outdated status', async () => {
    const { phone, share } = await startPublishedPhone();
    await revealMissedChange(phone, share);
    expect(getLamps(phone)).toEqual(['Kitchen free-outline']);
  });

  test('keeps a confirmed status lit when the clock is set', async () => {
    const { phone } = await startPublishedPhone();
    phone.options.clockSkewMs = -HOUR;
    await phone.controls.sendWidgetEvent({ type: 'clockChange' });
    expect(getLamps(phone)).toEqual(['Kitchen free-lit']);
  });

  test('follows a change of language', async () => {
    const { phone } = await startPublishedPhone();
    phone.options.languageTags = ['fr-FR'];
    await phone.setSystemState({ isLocked: true });
    expect(getFrame(phone).items[0].label).toBe('Pas en appel');
  });
});

describe('in the background', () => {
  async function startLockedPhone() {
    const context = await startPublishedPhone();
    await context.phone.setSystemState({ isLocked: true });
    return context;
  }

  test('counts the age from the last heartbeat', async () => {
    const { phone, clock } = await startPublishedPhone();
    await clock.advance(100 * SECOND);
    await phone.setSystemState({ isLocked: true });
    expect(getFrame(phone).age.receivedAtMs).toBe(clock.getWallTime() - 10 * SECOND);
  });

  test('does not renew the document', async () => {
    const { phone, clock } = await startLockedPhone();
    expect(await countPublications(phone, () => clock.advance(HOUR))).toBe(0);
  });

  test('a refresh finishes only after its publication', async () => {
    const { phone, clock } = await startLockedPhone();
    phone.runtime.dependencies.device.glances.publishDocument = () =>
      new Promise(resolve => clock.startTimer(resolve, 3 * SECOND));
    const finishTime = phone.controls.runBackgroundFetch().then(clock.getMonotonicTime);
    await clock.advance(MINUTE);
    expect(await finishTime).toBe(3 * SECOND);
  });

  test('a refresh that finds no change repeats a lost publication', async () => {
    const { phone, clock, relay } = await startLockedPhone();
    failNextPublication(phone);
    phone.runtime.follows.updateFollow(phone.getFollowId('Kitchen'), { displayName: 'Office' });
    await clock.advance();
    relay.isReachable = false;
    await phone.controls.runBackgroundFetch();
    expect(getLamps(phone)).toEqual(['Office free-lit']);
  });

  test('the refresh button fetches the current status', async () => {
    const { phone, share } = await startLockedPhone();
    share.reportStatus('audio');
    await phone.controls.sendWidgetEvent({ type: 'refresh' });
    expect(getLamps(phone)).toEqual(['Kitchen audio-lit']);
  });

  test('a redraw in a new process publishes without a request', async () => {
    const { phone, relay } = await startLockedPhone();
    await phone.restartApp();
    const redraw = () => phone.controls.sendWidgetEvent({ type: 'redraw' });
    expect(await countPublications(phone, redraw)).toBe(1);
    expect(relay.getRequests('fetchStatuses')).toEqual([]);
  });

  test('an outdated status stays unlit in a new process', async () => {
    const { phone, share } = await startPublishedPhone();
    await revealMissedChange(phone, share);
    await phone.setSystemState({ isLocked: true });
    await phone.restartApp();
    await phone.controls.sendWidgetEvent({ type: 'redraw' });
    expect(getLamps(phone)).toEqual(['Kitchen free-outline']);
  });

  test('setting the clock back into the lit interval does not light an old "free"', async () => {
    const { phone, clock, relay } = await startLockedPhone();
    relay.isReachable = false;
    await clock.advance(20 * MINUTE);
    phone.options.clockSkewMs = -19 * MINUTE;
    await phone.controls.sendWidgetEvent({ type: 'clockChange' });
    expect(getLamps(phone)).toEqual(['Kitchen free-outline']);
  });

  test('a status from the future stays unlit when the clock reaches it again', async () => {
    const { phone, clock } = await startLockedPhone();
    phone.options.clockSkewMs = -HOUR;
    await phone.controls.sendWidgetEvent({ type: 'redraw' });
    await clock.advance(HOUR + MINUTE);
    await phone.restartApp();
    await phone.controls.sendWidgetEvent({ type: 'redraw' });
    expect(getLamps(phone)).toEqual(['Kitchen free-outline']);
  });

  test('a status fetched after a clock change is lit', async () => {
    const { phone, clock } = await startLockedPhone();
    await clock.advance(MINUTE);
    phone.options.clockSkewMs = -HOUR;
    await phone.controls.sendWidgetEvent({ type: 'clockChange' });
    expect(getLamps(phone)).toEqual(['Kitchen free-lit']);
  });
});

test('the document holds no token', async () => {
  const { phone } = await startPublishedPhone();
  const [channelToken] = phone.storedSecrets.values();
  expect(JSON.stringify(getDocument(phone))).not.toContain(channelToken);
});

test('deleting a widget deletes its configuration', async () => {
  const { phone } = await startPublishedPhone();
  const followIds = [phone.getFollowId('Kitchen')];
  await phone.runtime.glances.saveWidgetConfig({ widgetId: '7', size: 'small', followIds });
  await phone.controls.sendWidgetEvent({ type: 'delete', widgetId: '7' });
  expect(phone.runtime.glances.getWidgetFollowIds('7')).toEqual([]);
});

test.each([
  ['Workshop', 'Workshop'],
  ['Dining room', 'Dining…'],
  ['👩‍💻'.repeat(40), `${'👩‍💻'.repeat(7)}…`],
])('the short name of "%s" is "%s"', async (displayName, expected) => {
  const { phone } = await startPublishedPhone();
  await phone.followNewShare(displayName, 'video');
  await phone.clock.advance(SECOND);
  expect(getDocument(phone).people[0].shortName).toBe(expected);
});
