import {useEffect} from 'react';
import {View} from 'react-native';
import type {CodeScannerProps} from '../../src/services';

export function FakeCodeScanner({style, isActive, isTorchOn, onCodeScanned}: CodeScannerProps) {
  useEffect(
    () => (isActive ? window.device.subscribe('scan', onCodeScanned) : undefined),
    [isActive, onCodeScanned],
  );
  return (
    <View style={style}>
      <div
        className="camera"
        data-testid={isActive ? 'active-camera' : undefined}
        data-torch={isTorchOn}
      />
    </View>
  );
}
