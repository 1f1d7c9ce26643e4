import type {RowOutcome} from '../modules/locationImport/service.ts';
import type {AuditAction} from '../modules/operators/auditService.ts';

/** Each label is both the audit log's text and the confirmation after the change. */
export const AUDIT_ACTIONS: Record<AuditAction, string> = {
  sticker_request_shipped: 'Sticker request shipped',
  sticker_request_delivered: 'Sticker request delivered',
  sticker_unlinked: 'Sticker unlinked',
  location_edited: 'Location edited',
  location_hidden: 'Location hidden',
  location_restored: 'Location restored',
  report_resolved: 'Report resolved',
  locations_imported: 'Locations imported',
  club_access_granted: 'Club access granted',
  club_access_refused: 'Club access refused',
  club_access_revoked: 'Club access revoked',
};

/** The location fields whose names are not plain words. */
export const LOCATION_FIELDS: Record<string, string> = {
  countryCode: 'country',
  lat: 'latitude',
  lon: 'longitude',
  courtCount: 'courts',
  isClub: 'club',
};

/** The error page's text by problem code, where the problem's own message is written for developers. */
export const ERROR_MESSAGES_BY_CODE: Record<string, string> = {
  not_found: 'This page or item does not exist, or was removed a moment ago',
  request_status_changed: 'This request is at another step now. Open it again to see its status',
  access_request_closed: 'This request has already been answered',
  location_hidden: 'This location is hidden. Restore it first, under Locations',
};

export const REPORT_REASONS = {
  wrong_position: 'Wrong position',
  wrong_details: 'Wrong details',
  does_not_exist: 'Does not exist',
  duplicate: 'Duplicate',
  inappropriate: 'Inappropriate',
  other: 'Other',
};

export const IMPORT_OUTCOMES: Record<RowOutcome, {label: string; tone: string}> = {
  created: {label: 'New', tone: 'success'},
  merged: {label: 'Merged', tone: 'secondary'},
  duplicate: {label: 'Existing', tone: ''},
  skipped: {label: 'Skipped', tone: 'waiting'},
  invalid: {label: 'Invalid', tone: 'danger'},
};

export const COUNTRIES = {NL: 'Netherlands', BE: 'Belgium'};
export const SURFACES = {gravel: 'Gravel', sand: 'Sand', other: 'Other'};

/** Each section of the sidebar, by its path. */
export const SECTIONS = {
  '': 'Overview',
  'sticker-requests': 'Sticker requests',
  stickers: 'Stickers',
  locations: 'Locations',
  reports: 'Reports',
  'club-access': 'Club access',
  import: 'Import',
  'audit-log': 'Audit log',
};

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
