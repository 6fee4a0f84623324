import { render } from '@testing-library/react-native';
import { request, RESULTS } from 'react-native-permissions';
import { scanningServices } from '@/device/native/scanning';
import { AndroidCodeCamera } from '@/device/native/scanning/AndroidCodeCamera';
import { IosCodeCamera } from '@/device/native/scanning/IosCodeCamera';

function renderCameraOutput(CodeCamera, onCode) {
  const { root } = render(<CodeCamera format="qr" isActive onCode={onCode} onError={jest.fn()} />);
  return root.props.outputs[0];
}

test('the iOS camera reports a scanned code', () => {
  const onCode = jest.fn();

  renderCameraOutput(IosCodeCamera, onCode).onObjectsScanned([{ type: 'qr', value: 'text' }]);

  expect(onCode).toHaveBeenCalledWith('text');
});

test('the Android camera reports only frames that have a code', () => {
  const onCode = jest.fn();
  const output = renderCameraOutput(AndroidCodeCamera, onCode);

  output.onBarcodeScanned([]);
  output.onBarcodeScanned([{ rawValue: 'text' }]);

  expect(onCode.mock.calls).toEqual([['text']]);
});

test('a blocked camera permission is reported as denied', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await scanningServices.camera.requestPermission()).toBe('denied');
});
