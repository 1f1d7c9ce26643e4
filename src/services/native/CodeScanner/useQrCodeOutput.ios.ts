import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrCodeOutput(onCodeScanned: (value: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({value}) => value && onCodeScanned(value)),
  });
}
