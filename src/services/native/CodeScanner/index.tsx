import {useEffect, useRef, useState} from 'react';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import type {CodeScannerProps} from '../../views';
import {useQrCodeOutput} from './useQrCodeOutput';

export function CodeScanner({
  style,
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}: CodeScannerProps) {
  const camera = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = useQrCodeOutput(onCodeScanned);

  // The `torchMode` prop would report a missing torch, or a camera that is still opening, to `onError`.
  useEffect(() => {
    if (isRunning) {
      camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={camera}
      style={style}
      device="back"
      isActive={isActive}
      outputs={[output]}
      orientationSource="interface"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onError()}
    />
  );
}
