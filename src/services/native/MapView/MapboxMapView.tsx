import {
  Camera,
  type CameraStop,
  type MapState,
  MapView,
  MarkerView,
  PointAnnotation,
} from '@rnmapbox/maps';
import {type ComponentRef, useEffect, useEffectEvent, useRef} from 'react';
import type {MapCamera, MapViewProps} from '../../views';
import {convertToCoordinates, convertToPosition} from './coordinates';
import {useRegionReporter} from './useRegionReporter';

const STYLE_URLS = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/light-v11',
};
const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};
const ANIMATION_DURATION_MS = 450;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

/** Never mounts `UserLocation` or `LocationPuck`: they would start Mapbox's own location tracking. */
export function MapboxMapView({
  style,
  colorScheme,
  camera,
  isAnimated,
  isInteractive,
  insets: {top, bottom} = {top: 0, bottom: 0},
  markers,
  draggablePin,
  onRegionChange,
  onPress,
  onLoadError,
}: MapViewProps) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  /** Undefined after a gesture, so that a change of insets does not undo that gesture. */
  const targetCamera = useRef<MapCamera | undefined>(camera);
  const reportRegion = useRegionReporter(onRegionChange);

  const createCameraStop = (target: MapCamera | undefined): CameraStop => ({
    centerCoordinate: target && convertToPosition(target),
    zoomLevel: target?.zoom,
    padding: {paddingTop: top, paddingBottom: bottom, paddingLeft: 0, paddingRight: 0},
  });

  // Camera's props are compared by value, so they could not return a panned map to the same camera.
  const moveCamera = useEffectEvent(() =>
    cameraRef.current?.setCamera({
      ...createCameraStop(targetCamera.current),
      animationMode: isAnimated ? 'easeTo' : 'none',
      animationDuration: isAnimated ? ANIMATION_DURATION_MS : 0,
    }),
  );
  useEffect(() => {
    targetCamera.current = camera;
  }, [camera]);
  useEffect(() => moveCamera(), [camera, top, bottom]);

  function handleCameraChange(state: MapState) {
    if (state.gestures.isGestureActive) {
      targetCamera.current = undefined;
    }
    reportRegion(state);
  }

  return (
    <MapView
      style={style}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      // Keeps an enclosing ScrollView from taking over a pan on Android.
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{bottom: bottom + ORNAMENT_MARGIN, left: ORNAMENT_MARGIN}}
      attributionPosition={{bottom: bottom + ORNAMENT_MARGIN, left: ORNAMENT_MARGIN + LOGO_WIDTH}}
      onCameraChanged={handleCameraChange}
      onMapIdle={reportRegion}
      onPress={({geometry}) => onPress?.(convertToCoordinates(geometry.coordinates))}
      onMapLoadingError={() => onLoadError?.()}>
      <Camera ref={cameraRef} defaultSettings={createCameraStop(camera)} />
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={convertToPosition(marker)}
          anchor={ANCHORS[marker.anchor]}
          allowOverlap>
          {marker.element}
        </MarkerView>
      ))}
      {draggablePin && (
        // Drawn once to a bitmap, so later changes to `element` do not show.
        <PointAnnotation
          id="draggablePin"
          coordinate={convertToPosition(draggablePin)}
          anchor={ANCHORS.bottom}
          draggable
          onDragEnd={({geometry}) =>
            draggablePin.onDragEnd(convertToCoordinates(geometry.coordinates))
          }>
          {draggablePin.element}
        </PointAnnotation>
      )}
    </MapView>
  );
}
