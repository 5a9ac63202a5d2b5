import { formatPersonUrl, HOME_URL, SCAN_URL } from '@shared/navigation/appUrls';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';
import { startPairedPhone } from '../../test/support/testPhone';

describe('a launch URL', () => {
  async function launchWithUrl(createUrl) {
    const { phone } = await startPairedPhone('free');
    phone.options.launchUrl = createUrl(phone.getFollowId('Kitchen'));
    await phone.restartApp();
    await renderApp(phone);
  }

  it.each([
    ['a person', formatPersonUrl, 'Notify on every change'],
    ['a removed person', () => formatPersonUrl('removed-id'), '1 not on a call'],
    ['Home', () => HOME_URL, '1 not on a call'],
    ['Scan', () => SCAN_URL, 'Scan their code'],
    ['an invalid code', () => 'doorlight://pair?v=1&s=%', /This code isn't valid/],
  ])('for %s opens the right screen', async (_description, createUrl, expectedText) => {
    await launchWithUrl(createUrl);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a render error', () => {
  async function crashScanScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const QrScanner = () => {
      throw new RangeError('Scanner failure');
    };
    const { phone, relay } = await startPairedPhone('free', { services: { QrScanner } });
    const app = await renderApp(phone);
    await app.pressButton('Add person');
    return { app, relay };
  }

  afterEach(() => jest.restoreAllMocks());

  it('offers a way back to Home', async () => {
    const { app } = await crashScanScreen();

    await app.pressButton('Back to Doorlight');

    expect(screen.getByText('Kitchen')).toBeVisible();
  });

  it('is reported', async () => {
    const { relay } = await crashScanScreen();

    expect(relay.getRequests('sendCrashReport')).toMatchObject([
      { body: { errorType: 'RangeError' } },
    ]);
  });
});
