import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

function recordChanges(initialState, states) {
  const changes = [];
  AppState.currentState = initialState;
  lifecycle.onForegroundChange(isForeground => changes.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(emitChange);
  return changes;
}

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
  [null, false],
])('in the state %s, isForeground is %s', (state, expected) => {
  AppState.currentState = state;
  expect(lifecycle.isForeground()).toBe(expected);
});

test('leaves the foreground as soon as iOS becomes inactive', () => {
  expect(recordChanges('active', ['inactive'])).toEqual([false]);
});

test('reports a lock and an unlock once each', () => {
  expect(recordChanges('active', ['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('enters the foreground after a background launch', () => {
  expect(recordChanges('background', ['inactive', 'active'])).toEqual([true]);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.onForegroundChange(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
