import { createUncaughtErrorSource } from './uncaughtErrors';

const error = new Error('uncaught');
const defaultHandler = jest.fn();

beforeEach(() => {
  defaultHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

test('calls the listener before the default handler', () => {
  const listener = jest.fn(() => defaultHandler.mock.calls.length);
  createUncaughtErrorSource().onUncaughtError(listener);
  ErrorUtils.reportFatalError(error);
  expect(listener).toHaveBeenCalledWith(error);
  expect(listener).toHaveReturnedWith(0);
});

test('calls the default handler even if the listener throws', () => {
  createUncaughtErrorSource().onUncaughtError(() => {
    throw new Error('listener failed');
  });
  expect(() => ErrorUtils.reportFatalError(error)).toThrow('listener failed');
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('does not call a listener that has unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createUncaughtErrorSource().onUncaughtError(listener);
  unsubscribe();
  ErrorUtils.reportFatalError(error);
  expect(listener).not.toHaveBeenCalled();
});
