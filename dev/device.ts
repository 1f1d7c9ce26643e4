import type {PermissionName, PermissionStatus, PositionFailure} from '../src/services';

const STORAGE_KEY = 'preview:device';

/** `askThenGrant` and `askThenDeny` say how the player will answer the system's prompt. */
export type PermissionSetting = PermissionStatus | 'askThenGrant' | 'askThenDeny';

export type DeviceSettings = Record<`${PermissionName}Permission`, PermissionSetting> & {
  lat: number;
  lon: number;
  accuracyMeters: number;
  positionFailure: PositionFailure | null;
  positionDelayMs: number;
  isPositionMocked: boolean;
  isOnline: boolean;
  areTilesAvailable: boolean;
  languageTag: string;
  fontScale: number;
  /** The link that launches the app on the next load. */
  initialUrl: string | null;
};

const DEFAULT_SETTINGS: DeviceSettings = {
  locationPermission: 'granted',
  cameraPermission: 'askThenGrant',
  notificationsPermission: 'askThenGrant',
  // 120 m from the demo data's Sarphatipark.
  lat: 52.35335,
  lon: 4.89735,
  accuracyMeters: 12,
  positionFailure: null,
  positionDelayMs: 0,
  isPositionMocked: false,
  isOnline: true,
  areTilesAvailable: true,
  languageTag: navigator.language,
  fontScale: 1,
  initialUrl: null,
};

/** Something that the app asked the phone to do. */
export interface DeviceAction {
  type:
    | 'openUrl'
    | 'openSettings'
    | 'share'
    | 'speak'
    | 'haptic'
    | 'keepAwake'
    | 'notification'
    | 'crashReport'
    | 'permissionRequest';
  value: string;
}

interface DeviceEvents {
  change: undefined;
  scan: string;
  url: string;
}

/** The simulated phone. The preview's controls and the browser tests drive it through `window.device`. */
export class Device {
  settings: DeviceSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
  actions: DeviceAction[] = [];
  private readonly events = new EventTarget();

  update(changes: Partial<DeviceSettings>): void {
    this.settings = {...this.settings, ...changes};
    localStorage.setItem(STORAGE_KEY, JSON.stringify(this.settings));
    this.emit('change', undefined);
    // These are changed in the phone's Settings, from which the app returns to the foreground.
    if (
      Object.keys(changes).some(name => /Permission$|^languageTag$|^positionFailure$/.test(name))
    ) {
      this.returnToForeground();
    }
  }

  returnToForeground(): void {
    document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  }

  recordAction(type: DeviceAction['type'], value: string): void {
    this.actions = [...this.actions, {type, value}];
    this.emit('change', undefined);
  }

  emit<Name extends keyof DeviceEvents>(name: Name, detail: DeviceEvents[Name]): void {
    this.events.dispatchEvent(new CustomEvent(name, {detail}));
  }

  subscribe<Name extends keyof DeviceEvents>(
    name: Name,
    listener: (detail: DeviceEvents[Name]) => void,
  ): () => void {
    const handleEvent = (event: Event) => listener((event as CustomEvent).detail);
    this.events.addEventListener(name, handleEvent);
    return () => this.events.removeEventListener(name, handleEvent);
  }
}

declare global {
  interface Window {
    device: Device;
  }
}
