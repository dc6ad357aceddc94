import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

/** Reads barcodes with ML Kit. Importing the scanner throws on iOS, where it is not linked. */
export function useBarcodeOutput(onBarcodeRead: (barcode: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) {
        onBarcodeRead(barcode.rawValue);
      }
    },
    // The error concerns one frame; the next frame is scanned again and a capture still works.
    onError: error => console.warn('barcode scan failed', error),
  });
}
