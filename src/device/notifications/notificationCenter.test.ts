import { mockNativeNotifee } from '../../../test/native/support/mockNativeNotifee';

const PERSON_URL = 'doorlight://person/1';
const PRESS_EVENT = { type: 1, detail: { notification: { data: { url: PERSON_URL } } } };
const DISMISS_EVENT = { ...PRESS_EVENT, type: 0 };
const GROUP_ALERT_SUMMARY = 1;
const NOTIFICATION = {
  id: 'follow-1',
  title: 'Kitchen is free',
  body: 'Not on a call',
  url: PERSON_URL,
  channelName: 'Status changes',
  hasSound: true,
};

function createFixture(platform) {
  const notifee = mockNativeNotifee(platform);
  const center = jest.requireActual('./notificationCenter').createNotificationCenter();
  return { ...notifee, center, listener: jest.fn() };
}

async function capturePayload(platform, overrides) {
  const { center, nativeModule } = createFixture(platform);
  await center.showNotification({ ...NOTIFICATION, ...overrides });
  return nativeModule.displayNotification.mock.lastCall[0];
}

describe('text', () => {
  test.each([
    ['<b>Al</b> & {{x}}', '&lt;b&gt;Al&lt;/b&gt; &amp; {{x}}'],
    ['&amp;', '&amp;amp;'],
    [' A  B C', '&nbsp;A&nbsp;&nbsp;B C'],
    ['A\nB', 'A<br>B'],
    ['Zoé 🎧', 'Zoé 🎧'],
  ])('Android receives %j as %j', async (text, expected) => {
    const payload = await capturePayload('android', { title: text, body: text });
    expect(payload).toMatchObject({ title: expected, body: expected });
  });

  test('iOS receives it unchanged', async () => {
    const title = '<b>Al</b>  & {{x}}';
    expect(await capturePayload('ios', { title })).toMatchObject({ title });
  });
});

describe('sound', () => {
  test('on Android, a replacement with sound alerts again', async () => {
    const { id, android } = await capturePayload('android', { hasSound: true });
    expect(id).toBe('follow-1');
    expect(android).toMatchObject({ sound: 'default', onlyAlertOnce: false });
    expect(android.groupId).toBeUndefined();
  });

  test('on Android, a silent notification leaves alerting to a group summary', async () => {
    const { android } = await capturePayload('android', { hasSound: false });
    expect(android).toMatchObject({ groupId: 'silent', groupAlertBehavior: GROUP_ALERT_SUMMARY });
  });

  test('the Android channel has the translated name and a sound', async () => {
    const { center, nativeModule } = createFixture('android');
    await center.showNotification({ ...NOTIFICATION, hasSound: false });
    const [channel] = nativeModule.createChannel.mock.lastCall;
    expect(channel).toMatchObject({ name: 'Status changes', sound: 'default' });
  });

  test.each([
    [true, 'default'],
    [false, undefined],
  ])('on iOS, hasSound %s selects the sound %s', async (hasSound, expectedSound) => {
    const { ios } = await capturePayload('ios', { hasSound });
    expect(ios.sound).toBe(expectedSound);
    expect(ios.foregroundPresentationOptions).toMatchObject({ banner: true, sound: hasSound });
  });
});

describe('ordering', () => {
  test('a cancellation does not overtake the notification before it', async () => {
    const { center, nativeModule } = createFixture('ios');
    const calls = [];
    nativeModule.displayNotification.mockImplementation(async () => calls.push('display'));
    nativeModule.cancelNotification.mockImplementation(async () => calls.push('cancel'));
    await Promise.all([center.showNotification(NOTIFICATION), center.cancelNotification('id')]);
    expect(calls).toEqual(['display', 'cancel']);
  });

  test('a failure does not block later calls', async () => {
    const { center, nativeModule } = createFixture('ios');
    nativeModule.displayNotification.mockRejectedValueOnce(new Error('not authorized'));
    await expect(center.showNotification(NOTIFICATION)).rejects.toThrow('not authorized');
    await center.cancelNotification('follow-1');
    expect(nativeModule.cancelNotification).toHaveBeenCalledWith('follow-1');
  });
});

describe('a press', () => {
  test('launches the Android activity and carries the URL', async () => {
    expect(await capturePayload('android')).toMatchObject({
      data: { url: PERSON_URL },
      android: { pressAction: { launchActivity: 'default' } },
    });
  });

  test('reaches the listener in the foreground', () => {
    const { center, listener, emitForegroundEvent } = createFixture('ios');
    center.onUrl(listener);
    emitForegroundEvent(PRESS_EVENT);
    expect(listener.mock.calls).toEqual([[PERSON_URL]]);
  });

  test('reaches the listener in the background', async () => {
    const { center, listener, runEventTask } = createFixture('android');
    center.onUrl(listener);
    await runEventTask(PRESS_EVENT);
    expect(listener.mock.calls).toEqual([[PERSON_URL]]);
  });

  test('is kept for a listener that subscribes later', () => {
    const { center, listener, emitForegroundEvent } = createFixture('ios');
    emitForegroundEvent(PRESS_EVENT);
    center.onUrl(listener);
    expect(listener.mock.calls).toEqual([[PERSON_URL]]);
  });

  test('without a listener becomes the initial URL, once', async () => {
    const { center, emitForegroundEvent } = createFixture('ios');
    emitForegroundEvent(PRESS_EVENT);
    expect(await center.getInitialUrl()).toBe(PERSON_URL);
    expect(await center.getInitialUrl()).toBeNull();
  });

  test('that launched the app is the initial URL', async () => {
    const { center, nativeModule } = createFixture('android');
    nativeModule.getInitialNotification.mockResolvedValueOnce(PRESS_EVENT.detail);
    expect(await center.getInitialUrl()).toBe(PERSON_URL);
  });

  test('that was delivered is not the initial URL of a later activity', async () => {
    const { center, listener, nativeModule, emitForegroundEvent } = createFixture('android');
    nativeModule.getInitialNotification.mockResolvedValueOnce(PRESS_EVENT.detail);
    center.onUrl(listener);
    emitForegroundEvent(PRESS_EVENT);
    expect(await center.getInitialUrl()).toBeNull();
  });
});

test('a dismissal opens nothing', () => {
  const { center, listener, emitForegroundEvent } = createFixture('android');
  center.onUrl(listener);
  emitForegroundEvent(DISMISS_EVENT);
  expect(listener).not.toHaveBeenCalled();
});
