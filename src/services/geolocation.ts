export interface Coordinates {
  lat: number;
  lon: number;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number;
  /** Epoch milliseconds at which the fix was measured. */
  timestamp: number;
  isMocked: boolean;
}

export type PositionFailure = 'permission_denied' | 'services_disabled' | 'timeout' | 'unavailable';

export type PositionResult = {fix: PositionFix} | {failure: PositionFailure};

export interface GeolocationService {
  /** Never asks for permission, and never rejects. */
  getCurrentPosition(options: {timeoutMs: number; maximumAgeMs: number}): Promise<PositionResult>;
  /** Opens the page on which the player can switch location services on. */
  openLocationSettings(): Promise<void>;
}
