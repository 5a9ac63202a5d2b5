import { expect, test } from './support/fixtures';

const API_PATHS = /\/(claim|statuses|token\/refresh|follows\/.*|health)$/;
const MINUTE_MS = 60_000;

test('the lamp is unlit while the relay is down, and current after it restarts', async ({
  phone,
  desktop,
  servers,
}) => {
  await phone.open();
  await phone.follow(desktop, 'Kitchen');

  await servers.stopRelay();
  await phone.expectLamp('Kitchen', 'free-outline');
  await servers.restartRelay();
  await desktop.reportStatus('video');

  await phone.expectLamp('Kitchen', 'video-lit');
});

test('the app follows the offline state of the browser', async ({ phone, desktop, context }) => {
  await phone.open();
  await phone.follow(desktop, 'Kitchen');

  await context.setOffline(true);
  await phone.expectLamp('Kitchen', 'free-outline');
  await context.setOffline(false);
  await phone.expectLamp('Kitchen', 'free-lit');
});

for (const [fault, frames] of [
  ['a refused handshake', ['44{"message":"unavailable"}']],
  ['a server-side disconnect', ['40{"sid":"first"}', '41']],
  ['a malformed status', ['40{"sid":"first"}', '42["status",{"status":"busy"}]']],
]) {
  test(`the app reconnects after ${fault}`, async ({ phone, page, desktop }) => {
    let socketCount = 0;
    await page.routeWebSocket(/socket\.io/, socket => {
      const server = socket.connectToServer();
      socketCount += 1;
      if (socketCount > 1) return;
      socket.onMessage(() => frames.forEach(frame => socket.send(frame)));
      socket.onClose(() => server.close());
    });
    await phone.open();

    await phone.follow(desktop, 'Kitchen');

    expect(socketCount).toBe(2);
  });
}

for (const clockSkewMs of [10 * MINUTE_MS, -10 * MINUTE_MS]) {
  test(`a fresh code pairs with a clock skew of ${clockSkewMs} ms`, async ({
    phone,
    page,
    desktop,
  }) => {
    await page.clock.setSystemTime(Date.now() + clockSkewMs);
    await phone.open();
    await page.context().grantPermissions([]);
    await phone.getButton('Add person').click();

    await phone.getField('Paste code').fill((await desktop.createCode({ preApproved: true })).url);
    await phone.getButton('Continue').click();
    await phone.saveName('Kitchen');

    await expect(phone.getRow('Kitchen')).toContainText('Not on a call · just now');
  });
}

for (const [description, portalResponse] of [
  ['403 with HTML', { status: 403, contentType: 'text/html', body: '<h1>Forbidden</h1>' }],
  ['403 with JSON', { status: 403, json: { code: 'forbidden', message: 'Sign in' } }],
  ['200 with HTML', { status: 200, contentType: 'text/html', body: '<h1>Welcome</h1>' }],
]) {
  test.describe(`a captive portal that responds ${description}`, () => {
    const startPortal = page => page.route(API_PATHS, route => route.fulfill(portalResponse));

    test('creates no follow', async ({ phone, page, desktop }) => {
      await startPortal(page);
      await phone.open({ link: (await desktop.createCode({ preApproved: true })).url });

      await phone.saveName('Kitchen');

      await expect(phone.getButton('Retry')).toBeVisible();
      await phone.getButton('Back').click();
      await expect(phone.getText('Know before you knock')).toBeVisible();
    });

    test('revokes nothing', async ({ phone, page, desktop }) => {
      await phone.open();
      await phone.follow(desktop, 'Kitchen');
      await startPortal(page);
      await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * MINUTE_MS);

      await Promise.all([page.waitForResponse('**/token/refresh'), phone.open()]);
      await page.evaluate(() => window.phoneControls.runBackgroundFetch());
      await desktop.reportStatus('audio');

      await phone.expectLamp('Kitchen', 'audio-lit');
    });

    test('drops no queued unsubscribe', async ({ phone, page, desktop }) => {
      await phone.open();
      await phone.follow(desktop, 'Kitchen');
      await startPortal(page);
      await Promise.all([page.waitForResponse('**/follows/*'), phone.removePerson('Kitchen')]);
      expect(await desktop.listViewers()).toHaveLength(1);

      await page.unroute(API_PATHS);
      await phone.open();

      await expect.poll(desktop.listViewers).toEqual([]);
    });
  });
}
