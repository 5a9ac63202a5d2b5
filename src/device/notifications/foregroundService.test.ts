import { setImmediate } from 'node:timers/promises';
import { mockNativeNotifee } from '../../../test/native/support/mockNativeNotifee';

const CONTENT = {
  title: 'Waiting for <Al>',
  body: 'On a call',
  url: 'doorlight://home',
  channelName: 'Waiting',
};

function createFixture() {
  const notifee = mockNativeNotifee('android');
  const service = jest.requireActual('./foregroundService').createForegroundService();
  return { ...notifee, service };
}

function getTaskState(task) {
  return Promise.race([task.then(() => 'finished'), setImmediate('pending')]);
}

test('starts with an ongoing notification whose text is escaped', async () => {
  const { service, nativeModule } = createFixture();
  await service.startService(CONTENT);
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Waiting for &lt;Al&gt;',
    android: { asForegroundService: true, ongoing: true, autoCancel: false },
  });
});

test('an update reuses the notification id', async () => {
  const { service, nativeModule } = createFixture();
  await service.startService(CONTENT);
  await service.startService({ ...CONTENT, title: 'Waiting for 2 people' });
  const [[first], [second]] = nativeModule.displayNotification.mock.calls;
  expect(second.id).toBe(first.id);
});

test('the headless task is pending until the service stops', async () => {
  const { service, nativeModule, runServiceTask } = createFixture();
  await service.startService(CONTENT);
  const task = runServiceTask();
  expect(await getTaskState(task)).toBe('pending');

  await service.stopService();
  expect(await getTaskState(task)).toBe('finished');
  expect(nativeModule.stopForegroundService).toHaveBeenCalled();
});

test('a task that starts before startService resolves stays pending', async () => {
  const { service, runServiceTask } = createFixture();
  service.startService(CONTENT);
  expect(await getTaskState(runServiceTask())).toBe('pending');
});

test('a task that starts after an immediate stop finishes', async () => {
  const { service, runServiceTask } = createFixture();
  await Promise.all([service.startService(CONTENT), service.stopService()]);
  expect(await getTaskState(runServiceTask())).toBe('finished');
});

test('rejects when Android refuses to start the service', async () => {
  const { service, nativeModule } = createFixture();
  nativeModule.displayNotification.mockRejectedValueOnce(new Error('start not allowed'));
  await expect(service.startService(CONTENT)).rejects.toThrow('start not allowed');
});
