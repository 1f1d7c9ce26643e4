import {formatCourtName} from '../modules/locations/courtName.ts';
import type {AuditAction, NamedAuditEntry} from '../modules/operators/auditService.ts';
import {formatCode} from '../modules/stickers/code.ts';
import {formatCount, LOCATION_FIELDS, REPORT_REASONS} from './labels.ts';

const FORMER_PLAYER = 'Former player';

interface AuditDescription {
  subject: string;
  /** The subject's page, relative to the back office. */
  path?: string;
  detail?: string;
}

function describeLocation({location}: NamedAuditEntry): AuditDescription {
  return location
    ? {subject: `${location.name}, ${location.city}`, path: `/locations/${location.id}`}
    : {subject: 'Unknown location'};
}

function describeLocationEdit(entry: NamedAuditEntry): AuditDescription {
  const detail = entry.detail.replace(/\w+/g, word => LOCATION_FIELDS[word] ?? word);
  return {...describeLocation(entry), detail};
}

function describeRequest({subjectId, playerName, stickerCount}: NamedAuditEntry): AuditDescription {
  return stickerCount === null
    ? {subject: FORMER_PLAYER}
    : {
        subject: playerName ?? 'Player without a name',
        path: `/sticker-requests/${subjectId}`,
        detail: formatCount(stickerCount, 'sticker'),
      };
}

function describeUnlink({subjectId, location, courtLabel}: NamedAuditEntry): AuditDescription {
  return {
    subject: formatCode(subjectId),
    path: `/stickers?search=${subjectId}`,
    detail: `From ${location?.name}, ${formatCourtName(courtLabel ?? '', 'Court')}`,
  };
}

/** A report is deleted with its reporter's account. */
function describeReport(entry: NamedAuditEntry): AuditDescription {
  return entry.reportReason === null
    ? {subject: "A former player's report"}
    : {
        subject: describeLocation(entry).subject,
        path: `/reports?status=resolved&search=${entry.subjectId}`,
        detail: REPORT_REASONS[entry.reportReason],
      };
}

/** `subjectId` is the file's name. */
function describeImport({subjectId, detail}: NamedAuditEntry): AuditDescription {
  return {subject: subjectId, detail};
}

function describeClubAccess(entry: NamedAuditEntry): AuditDescription {
  const {subject, path} = describeLocation(entry);
  return {subject: entry.clubName ?? subject, path, detail: entry.playerName ?? FORMER_PLAYER};
}

const DESCRIBERS: Record<AuditAction, (entry: NamedAuditEntry) => AuditDescription> = {
  sticker_request_shipped: describeRequest,
  sticker_request_delivered: describeRequest,
  sticker_unlinked: describeUnlink,
  location_edited: describeLocationEdit,
  location_hidden: describeLocation,
  location_restored: describeLocation,
  report_resolved: describeReport,
  locations_imported: describeImport,
  club_access_granted: describeClubAccess,
  club_access_refused: describeClubAccess,
  club_access_revoked: describeClubAccess,
};

export function describeAuditEntry(entry: NamedAuditEntry): AuditDescription {
  return DESCRIBERS[entry.action as AuditAction](entry);
}
