import { expect, test } from './support/fixtures';

const FIRST_NAME = 'Conservatory';
const SECOND_NAME = 'Boathouse';

function recordTraffic(page) {
  const urls: URL[] = [];
  const messages: string[] = [];
  page.on('request', request => {
    urls.push(new URL(request.url()));
    messages.push(
      `${request.method()} ${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`,
    );
  });
  page.on('websocket', socket => {
    urls.push(new URL(socket.url()));
    socket.on('framesent', frame => messages.push(`FRAME ${frame.payload}`));
  });
  return { urls, messages };
}

function raiseUncaughtError(page, message) {
  return page.evaluate(
    text => dispatchEvent(new ErrorEvent('error', { error: new TypeError(text) })),
    message,
  );
}

test('12. Privacy: no request or socket frame holds a name or goes to another host', async ({
  phone,
  page,
  createDesktop,
  servers,
}) => {
  const { urls, messages } = recordTraffic(page);

  await phone.open({ pushToken: 'push-token-1' });
  await phone.follow(await createDesktop(), 'Porch');
  await phone.follow(await createDesktop('video'), FIRST_NAME);
  await phone.getButton('Refresh').click();
  await phone.getRow(FIRST_NAME).click();
  await phone.getSwitch('Notify on every change').click();
  await phone.getButton('Rename').click();
  await phone.saveName(SECOND_NAME);
  await phone.setSystemState({ isLocked: true });
  await page.evaluate(() => window.phoneControls.runBackgroundFetch());
  await phone.setSystemState({ isLocked: false });
  await raiseUncaughtError(page, `Cannot render ${SECOND_NAME}`);
  await phone.getButton('Remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  const getApiPaths = () => {
    const paths = urls.map(url => url.pathname.replace(/^\/follows\/.*/, '/follows'));
    return [...new Set(paths)]
      .filter(path => !/^\/(assets\/|phone\.html|icon\.svg)/.test(path))
      .sort();
  };
  await expect
    .poll(getApiPaths)
    .toEqual([
      '/claim',
      '/crash-reports',
      '/device',
      '/follows',
      '/health',
      '/socket.io/',
      '/statuses',
    ]);
  expect(messages).toContainEqual(expect.stringMatching(/^FRAME .*subscribe/));
  expect(messages.join('\n')).not.toMatch(new RegExp(`${FIRST_NAME}|${SECOND_NAME}`, 'i'));
  expect(new Set(urls.map(url => url.host))).toEqual(new Set([new URL(servers.webUrl).host]));
});

test('the real relay accepts a crash report', async ({ phone, page }) => {
  await phone.open();
  const response = page.waitForResponse('**/crash-reports');

  await raiseUncaughtError(page, 'Cannot render');

  expect((await response).status()).toBe(204);
});
