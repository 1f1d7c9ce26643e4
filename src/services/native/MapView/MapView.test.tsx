import {Camera, MapView as NativeMapView, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {MapViewProps} from '../../views';
import {createMapView} from '.';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: function MockCamera({ref}: {ref: object}) {
    require('react').useImperativeHandle(ref, () => ({setCamera: mockSetCamera}));
    return null;
  },
}));

const camera = {lat: 52, lon: 4, zoom: 13};
const defaultProps: MapViewProps = {
  colorScheme: 'dark',
  camera,
  isAnimated: true,
  isInteractive: true,
  markers: [],
};

function renderMap(props?: Partial<MapViewProps>) {
  const MapView = createMapView('pk.test');
  render(<MapView {...defaultProps} {...props} />);
  return (changedProps: Partial<MapViewProps>) =>
    screen.rerender(<MapView {...defaultProps} {...props} {...changedProps} />);
}

function emitCameraEvent(name: 'cameraChanged' | 'mapIdle', lon: number, isGestureActive = false) {
  fireEvent(screen.UNSAFE_getByType(NativeMapView), name, {
    properties: {center: [lon, 52], zoom: 13, bounds: {ne: [lon + 1, 53], sw: [lon - 1, 51]}},
    gestures: {isGestureActive},
  });
}

const runTimers = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('without a token, the map reports a load error', () => {
  const MapView = createMapView(undefined);
  const onLoadError = jest.fn();
  render(<MapView {...defaultProps} onLoadError={onLoadError} />);
  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test('telemetry is disabled before a map renders', () => {
  createMapView('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the initial camera is centred between the insets', () => {
  renderMap({insets: {top: 100, bottom: 300}});
  expect(screen.UNSAFE_getByType(Camera).props.defaultSettings).toMatchObject({
    centerCoordinate: [4, 52],
    padding: {paddingTop: 100, paddingBottom: 300},
  });
});

test('only the last region of a movement is reported, without an idle event', () => {
  const onRegionChange = jest.fn();
  renderMap({onRegionChange});
  emitCameraEvent('cameraChanged', 5);
  emitCameraEvent('cameraChanged', 6);
  runTimers();
  expect(onRegionChange.mock.calls).toEqual([
    [{lat: 52, lon: 6, zoom: 13, bounds: {north: 53, south: 51, east: 7, west: 5}}],
  ]);
});

test('an unchanged region is not reported again', () => {
  const onRegionChange = jest.fn();
  renderMap({onRegionChange});
  emitCameraEvent('cameraChanged', 5);
  runTimers();
  emitCameraEvent('mapIdle', 5);
  runTimers();
  expect(onRegionChange).toHaveBeenCalledTimes(1);
});

test('a new camera object with the same values recentres a panned map', () => {
  const updateProps = renderMap();
  emitCameraEvent('cameraChanged', 5, true);
  mockSetCamera.mockClear();
  updateProps({camera: {...camera}});
  expect(mockSetCamera).toHaveBeenCalledWith(expect.objectContaining({centerCoordinate: [4, 52]}));
});

test('a change of insets does not undo a pan', () => {
  const updateProps = renderMap();
  emitCameraEvent('cameraChanged', 5, true);
  updateProps({insets: {top: 0, bottom: 200}});
  expect(mockSetCamera.mock.lastCall[0].centerCoordinate).toBeUndefined();
});
