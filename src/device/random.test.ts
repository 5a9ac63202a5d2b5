import { random } from './random';

jest.mock('react-native-get-random-values', () => ({}));

test('builds a version 4 UUID from the secure generator alone', () => {
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(bytes => bytes.fill(0xff));
  expect(random.createUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
