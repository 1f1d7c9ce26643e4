import {Fragment} from 'react';
import {View} from 'react-native';
import type {
  CodeScannerProps,
  DateTimePickerProps,
  MapViewProps,
  PermissionName,
  PermissionStatus,
  PositionResult,
  Services,
} from 'services';
import {FakeSocketServer} from './FakeSocketServer';
import {InMemoryApi} from './InMemoryApi';

// Tests reach these views' callbacks with fireEvent(screen.getByTestId(…), 'codeScanned', …).
const MapView = ({markers, ...props}: MapViewProps) => (
  <View testID="map" {...props}>
    {markers.map(marker => (
      <Fragment key={marker.id}>{marker.element}</Fragment>
    ))}
  </View>
);
const CodeScanner = (props: CodeScannerProps) => <View testID="code-scanner" {...props} />;
const DateTimePicker = (props: DateTimePickerProps) => (
  <View testID="date-time-picker" {...props} />
);

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** In-memory services. Rendering the app again with the same device simulates a restart. */
export function createTestDevice() {
  const api = new InMemoryApi();
  const socketServer = new FakeSocketServer();
  const storedItems = new Map<string, string>();
  const networkEmitter = createEmitter<boolean>();
  const urlEmitter = createEmitter<string>();
  const state = {
    token: undefined as string | undefined,
    isOnline: true,
    initialUrl: undefined as string | undefined,
    permissions: {location: 'granted', camera: 'granted', notifications: 'granted'} as Record<
      PermissionName,
      PermissionStatus
    >,
    position: {
      fix: {
        lat: 52.35335,
        lon: 4.89735,
        accuracyMeters: 12,
        timestamp: Date.now(),
        isMocked: false,
      },
    } as PositionResult,
  };

  const services = {
    config: {apiUrl: 'http://127.0.0.1', appVersion: '1.0.0'},
    httpAdapter: config =>
      state.isOnline ? api.adapter(config) : Promise.reject(new Error('Network Error')),
    openSocket: socketServer.openSocket,
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return networkEmitter.subscribe(listener);
      },
    },
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: jest.fn(async (key, value) => void storedItems.set(key, value)),
      removeItem: async key => void storedItems.delete(key),
      getAllKeys: async () => [...storedItems.keys()],
    },
    keychain: {
      readToken: async () => state.token,
      writeToken: async token => void (state.token = token),
      deleteToken: async () => void (state.token = undefined),
    },
    permissions: {
      check: async name => state.permissions[name],
      request: jest.fn(async name => state.permissions[name]),
    },
    geolocation: {
      getCurrentPosition: jest.fn(async () => state.position),
      openLocationSettings: jest.fn(async () => {}),
    },
    linking: {
      getInitialUrl: async () => state.initialUrl,
      subscribe: urlEmitter.subscribe,
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    notifications: {
      getInitialUrl: async () => undefined,
      subscribe: () => () => {},
      show: jest.fn(async () => {}),
    },
    share: {shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {})},
    haptics: {trigger: jest.fn()},
    speech: {speak: jest.fn(), stop: jest.fn()},
    keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    locale: {getLanguageTags: jest.fn(() => ['en-GB'])},
    crashReporter: {recordError: jest.fn()},
    splashScreen: {hide: jest.fn()},
    useFontScale: () => 1,
    MapView,
    CodeScanner,
    DateTimePicker,
  } satisfies Services;

  return {
    services,
    api,
    socketServer,
    storedItems,
    state,
    openLink: urlEmitter.emit,
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      networkEmitter.emit(isOnline);
    },
  };
}
