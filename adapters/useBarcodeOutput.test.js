import { renderHook } from '@testing-library/react-native';
import { useBarcodeOutput as useIosOutput } from './useBarcodeOutput.ts';
import { useBarcodeOutput as useAndroidOutput } from './useBarcodeOutput.android.ts';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => ({ emitBarcode: value => options.onObjectsScanned([{ value }]) }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => ({
    emitBarcode: rawValue => options.onBarcodeScanned([{ rawValue }]),
  }),
}));

describe.each([
  ['iOS', useIosOutput],
  ['Android', useAndroidOutput],
])('on %s', (_platformName, useOutput) => {
  test('a barcode in view is reported', () => {
    const onBarcodeRead = jest.fn();
    const { result } = renderHook(() => useOutput(onBarcodeRead));

    result.current.emitBarcode('2001234567893');

    expect(onBarcodeRead).toHaveBeenCalledWith('2001234567893');
  });

  test('a barcode that could not be decoded is ignored', () => {
    const onBarcodeRead = jest.fn();
    const { result } = renderHook(() => useOutput(onBarcodeRead));

    result.current.emitBarcode(undefined);

    expect(onBarcodeRead).not.toHaveBeenCalled();
  });
});
