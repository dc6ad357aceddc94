import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array would reconfigure the camera session. iOS reports UPC-A as EAN-13.
const BARCODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** Reads barcodes on iOS with AVFoundation. Android uses useBarcodeOutput.android.ts. */
export function useBarcodeOutput(onBarcodeRead: (barcode: string) => void): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned: objects => {
      const barcode = objects.find(isScannedCode)?.value;
      if (barcode) {
        onBarcodeRead(barcode);
      }
    },
  });
}
