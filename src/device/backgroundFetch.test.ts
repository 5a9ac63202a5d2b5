import { AppState, Platform } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import { backgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn().mockResolvedValue(2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const { configure, registerHeadlessTask, finish } = NativeBackgroundFetch;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
});

test('schedules a fetch that survives termination and reboot', () => {
  backgroundFetch.registerTask(jest.fn());
  expect(configure.mock.lastCall[0]).toEqual({
    minimumFetchInterval: 15,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('a headless Android start does not reschedule until the foreground', () => {
  AppState.currentState = 'background';
  backgroundFetch.registerTask(jest.fn());
  expect(configure).not.toHaveBeenCalled();

  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  expect(configure).toHaveBeenCalledTimes(1);
});

test('a background launch on iOS subscribes to the fetch at once', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'background';
  backgroundFetch.registerTask(jest.fn());
  expect(configure).toHaveBeenCalledTimes(1);
});

describe.each([
  {
    name: 'with the app running',
    emitFetch: taskId => configure.mock.lastCall[1](taskId),
    emitTimeout: taskId => configure.mock.lastCall[2](taskId),
  },
  {
    name: 'headless',
    emitFetch: taskId => registerHeadlessTask.mock.lastCall[0]({ taskId, timeout: false }),
    emitTimeout: taskId => registerHeadlessTask.mock.lastCall[0]({ taskId, timeout: true }),
  },
])('$name', ({ emitFetch, emitTimeout }) => {
  test('finishes only after the task resolves', async () => {
    let resolveTask;
    backgroundFetch.registerTask(() => new Promise(resolve => (resolveTask = resolve)));
    const result = emitFetch('task');
    expect(finish).not.toHaveBeenCalled();
    resolveTask();
    await result;
    expect(finish).toHaveBeenCalledWith('task');
  });

  test('finishes when the task rejects', async () => {
    backgroundFetch.registerTask(jest.fn().mockRejectedValue(new Error('task failed')));
    await expect(emitFetch('task')).rejects.toThrow('task failed');
    expect(finish).toHaveBeenCalledWith('task');
  });

  test('finishes on timeout without running the task again', async () => {
    const task = jest.fn(() => new Promise(() => {}));
    backgroundFetch.registerTask(task);
    emitFetch('task');
    await emitTimeout('task');
    expect(finish).toHaveBeenCalledWith('task');
    expect(task).toHaveBeenCalledTimes(1);
  });
});
