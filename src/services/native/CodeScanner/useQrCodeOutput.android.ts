import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput(onCodeScanned: (value: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({rawValue}) => rawValue && onCodeScanned(rawValue)),
    // The error concerns one frame, and scanning continues with the next.
    onError: console.warn,
  });
}
