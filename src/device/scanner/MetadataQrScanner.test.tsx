import { render } from '@testing-library/react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { MetadataQrScanner } from './MetadataQrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: jest.fn(options => options),
  isScannedCode: object => 'value' in object,
}));

test('reports the text of each readable code', () => {
  const onDecode = jest.fn();
  render(<MetadataQrScanner isActive onDecode={onDecode} onError={jest.fn()} />);
  const [output] = Camera.mock.lastCall[0].outputs;
  output.onObjectsScanned([{ value: 'first' }, { value: undefined }, {}, { value: 'second' }]);
  expect(onDecode.mock.calls).toEqual([['first'], ['second']]);
});

test('keeps its output configuration across renders', () => {
  const { rerender } = render(<MetadataQrScanner isActive />);
  const [{ types }] = useObjectOutput.mock.lastCall;
  rerender(<MetadataQrScanner isActive={false} />);
  expect(useObjectOutput.mock.lastCall[0].types).toBe(types);
});

test('reports a camera error', () => {
  const onError = jest.fn();
  render(<MetadataQrScanner isActive onDecode={jest.fn()} onError={onError} />);
  Camera.mock.lastCall[0].onError(new Error('no camera'));
  expect(onError).toHaveBeenCalled();
});
