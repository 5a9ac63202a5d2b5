import { startTestPhone } from '../../../test/support/testPhone';

const getReports = phone => phone.relay.getRequests('sendCrashReport').map(request => request.body);

async function raiseError(phone, error = new Error('failure')) {
  await phone.uncaughtErrors.emit(error);
  await phone.clock.advance();
}

async function queueReportsOffline(reportCount) {
  const phone = await startTestPhone();
  await phone.setSystemState({ hasNetwork: false });
  for (let index = 0; index < reportCount; index += 1) await raiseError(phone);
  return { phone, sendCrashReport: jest.spyOn(phone.relay, 'sendCrashReport') };
}

it('reports the type and the frame positions, and nothing from the message', async () => {
  const phone = await startTestPhone();
  const error = new TypeError('Kitchen\n    at Kitchen (555:123:4567)');
  error.stack = `TypeError: ${error.message}
    at renderKitchen (address at /data/Kitchen/main.jsbundle:1:20345)
    at forEach (native)`;

  await raiseError(phone, error);

  expect(getReports(phone)).toEqual([
    {
      errorType: 'TypeError',
      frames: [{ line: 1, column: 20345 }],
      ...phone.runtime.dependencies.device.system,
    },
  ]);
});

it.each([
  ['a thrown string', 'Kitchen'],
  ['a custom error name', Object.assign(new Error(), { name: 'Kitchen' })],
])('reports %s as Other', async (_description, error) => {
  const phone = await startTestPhone();

  await raiseError(phone, error);

  expect(getReports(phone)).toMatchObject([{ errorType: 'Other' }]);
});

it('sends nothing while diagnostics are off', async () => {
  const phone = await startTestPhone();
  phone.runtime.preferences.setState({ diagnostics: false });

  await raiseError(phone);

  expect(getReports(phone)).toEqual([]);
});

it('sends at most 5 queued reports after a restart', async () => {
  const { phone, sendCrashReport } = await queueReportsOffline(8);

  await phone.restartApp();
  await phone.setSystemState({ hasNetwork: true });

  expect(sendCrashReport).toHaveBeenCalledTimes(5);
});

it('discards queued reports when diagnostics are switched off', async () => {
  const { phone, sendCrashReport } = await queueReportsOffline(1);

  phone.runtime.preferences.setState({ diagnostics: false });
  phone.runtime.preferences.setState({ diagnostics: true });
  await phone.setSystemState({ hasNetwork: true });

  expect(sendCrashReport).not.toHaveBeenCalled();
});
