import type {RowOutcome} from '../modules/locationImport/service.ts';
import type {AuditAction} from '../modules/operators/auditService.ts';

/** `label` is both the audit log's text and the confirmation after the change. `subjectPath` precedes the subject's id. */
export const AUDIT_ACTIONS: Record<AuditAction, {label: string; subjectPath?: string}> = {
  sticker_request_shipped: {label: 'Sticker request shipped', subjectPath: '/sticker-requests/'},
  sticker_request_delivered: {
    label: 'Sticker request delivered',
    subjectPath: '/sticker-requests/',
  },
  sticker_unlinked: {label: 'Sticker unlinked', subjectPath: '/stickers?search='},
  location_edited: {label: 'Location edited', subjectPath: '/locations/'},
  location_hidden: {label: 'Location hidden', subjectPath: '/locations/'},
  location_restored: {label: 'Location restored', subjectPath: '/locations/'},
  report_resolved: {label: 'Report resolved', subjectPath: '/reports?status=resolved&search='},
  locations_imported: {label: 'Locations imported'},
  club_access_granted: {label: 'Club access granted'},
  club_access_refused: {label: 'Club access refused'},
  club_access_revoked: {label: 'Club access revoked'},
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
