import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {GeolocationService} from './geolocation';
import type {CodeScannerProps, DateTimePickerProps, MapViewProps} from './views';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface KeychainService {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, and again after every change of network. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number | undefined): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

/** A source of `carreau://` URLs. */
export interface UrlSource {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | undefined>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface LinkingService extends UrlSource {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Its URLs are those of the notifications that the player taps. */
export interface NotificationService extends UrlSource {
  show(notification: {id: string; title: string; body: string; url: string}): Promise<void>;
}

export type PermissionName = 'location' | 'camera' | 'notifications';
/** `denied` can be requested (again); `blocked` can only be changed in Settings. Android reports `blocked` from `request` only. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
}

/** Both methods resolve when the player dismisses the share sheet. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: {filename: string; mimeType: string; content: string}): Promise<void>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

/** Everything that the app needs from the device. index.js passes the native ones, and dev/ passes fakes. */
export interface Services {
  config: {apiUrl: string; appVersion: string};
  httpAdapter: AxiosAdapter;
  openSocket(url: string, token: string, handlers: SocketHandlers): SocketConnection;
  network: NetworkService;
  storage: KeyValueStorage;
  keychain: KeychainService;
  permissions: PermissionService;
  geolocation: GeolocationService;
  linking: LinkingService;
  notifications: NotificationService;
  share: ShareService;
  haptics: {trigger(kind: HapticKind): void};
  speech: {speak(text: string, language: 'en' | 'nl' | 'fr'): void; stop(): void};
  keepAwake: {activate(): void; deactivate(): void};
  /** BCP 47 tags, most preferred first. */
  locale: {getLanguageTags(): string[]};
  crashReporter: {recordError(error: Error): void};
  splashScreen: {hide(): void};
  /** The phone's text size setting; 1 is the default. */
  useFontScale(): number;
  MapView: ComponentType<MapViewProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
