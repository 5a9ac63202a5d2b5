import { render } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';
import { decodeSnapshot } from './decodeSnapshot';
import { SnapshotQrScanner } from './SnapshotQrScanner';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn() }));
jest.mock('./decodeSnapshot');
jest.useFakeTimers();

beforeEach(() => {
  decodeSnapshot.mockReset();
  Camera.mockImplementation(({ ref }) => {
    ref.current = {};
    return null;
  });
});

function renderScanner(overrides) {
  const props = { isActive: true, onDecode: jest.fn(), onError: jest.fn(), ...overrides };
  const { rerender, unmount } = render(<SnapshotQrScanner {...props} />);
  const setProps = changes => rerender(<SnapshotQrScanner {...props} {...changes} />);
  return { ...props, setProps, unmount };
}

function delayDecodes(delayMs) {
  decodeSnapshot.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, delayMs, 'code')),
  );
}

test('reports only frames that hold a code', async () => {
  decodeSnapshot.mockResolvedValue(null).mockResolvedValueOnce(null).mockResolvedValueOnce('code');
  const { onDecode } = renderScanner();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onDecode.mock.calls).toEqual([['code']]);
});

test('calls the latest onDecode', async () => {
  decodeSnapshot.mockResolvedValue('code');
  const onDecode = jest.fn();
  renderScanner().setProps({ onDecode });
  await jest.advanceTimersByTimeAsync(1000);
  expect(onDecode).toHaveBeenCalledWith('code');
});

test('takes no snapshot while inactive', async () => {
  renderScanner({ isActive: false });
  await jest.advanceTimersByTimeAsync(1000);
  expect(decodeSnapshot).not.toHaveBeenCalled();
});

test('does not overlap a slow decode', async () => {
  delayDecodes(5000);
  renderScanner();
  await jest.advanceTimersByTimeAsync(5000);
  expect(decodeSnapshot).toHaveBeenCalledTimes(1);
});

test('does not overlap a decode that outlasts a pause', async () => {
  delayDecodes(5000);
  const { setProps } = renderScanner();
  await jest.advanceTimersByTimeAsync(1000);
  setProps({ isActive: false });
  setProps({ isActive: true });
  await jest.advanceTimersByTimeAsync(4000);
  expect(decodeSnapshot).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(decodeSnapshot).toHaveBeenCalledTimes(2);
});

test('discards a decode that ends after unmounting', async () => {
  delayDecodes(5000);
  const { onDecode, unmount } = renderScanner();
  await jest.advanceTimersByTimeAsync(1000);
  unmount();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onDecode).not.toHaveBeenCalled();
  expect(decodeSnapshot).toHaveBeenCalledTimes(1);
});

test('keeps scanning while the preview starts', async () => {
  decodeSnapshot.mockRejectedValue(new Error('preview is not ready'));
  const { onDecode, onError } = renderScanner();
  await jest.advanceTimersByTimeAsync(3000);
  decodeSnapshot.mockResolvedValue('code');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(onDecode).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('reports one error when the preview never starts', async () => {
  decodeSnapshot.mockRejectedValue(new Error('preview is not ready'));
  const { onError } = renderScanner();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onError).toHaveBeenCalledTimes(1);
});
