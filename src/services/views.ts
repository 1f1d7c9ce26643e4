import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Coordinates} from './geolocation';

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapRegion extends MapCamera {
  bounds: {north: number; south: number; east: number; west: number};
}

export interface MapMarker extends Coordinates {
  id: string;
  /** The point of `element` that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  /** Handles its own presses. It is rendered inside the app's providers. */
  element: ReactElement;
}

export interface MapViewProps {
  style?: StyleProp<ViewStyle>;
  colorScheme: 'dark' | 'light';
  /** The initial view. The map moves whenever it receives a new object, so keep it in state or memoize it. */
  camera: MapCamera;
  isAnimated: boolean;
  isInteractive: boolean;
  /** Heights covered by other views. The camera's centre and the attribution stay between them. */
  insets?: {top: number; bottom: number};
  markers: MapMarker[];
  /** Anchored at its bottom. */
  draggablePin?: Coordinates & {element: ReactElement; onDragEnd(coordinates: Coordinates): void};
  /** Called once the map has a size, and whenever it comes to rest. */
  onRegionChange?(region: MapRegion): void;
  onPress?(coordinates: Coordinates): void;
  /** The style or tiles failed to load. Remount the map to retry. */
  onLoadError?(): void;
}

export interface CodeScannerProps {
  style?: StyleProp<ViewStyle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code, so repeatedly for one code. */
  onCodeScanned(value: string): void;
  /** There is no camera, or it failed to start. */
  onError(): void;
}

/** A dialog that is shown while it is mounted. Dates are in the phone's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: 'en' | 'nl' | 'fr';
  colorScheme: 'dark' | 'light';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
