import {format} from 'date-fns/format';
import type {Response} from 'express';
import {inLocalTime} from '../clock.ts';
import {formatCourtName} from '../modules/locations/courtName.ts';
import {formatCode} from '../modules/stickers/code.ts';
import {renderTemplate} from '../templates.ts';
import {describeAuditEntry} from './describeAuditEntry.ts';
import * as labels from './labels.ts';

export const BASE_PATH = '/backoffice';

const helpers = {
  labels,
  formatCode,
  formatDate: (date: Date | string) => format(date, 'EEE d MMM yyyy', {in: inLocalTime}),
  formatTime: (time: Date | string) => format(time, 'd MMM yyyy, HH:mm', {in: inLocalTime}),
  formatCourt: (label: string) => formatCourtName(label, 'Court'),
  formatCount: labels.formatCount,
  describeAuditEntry,
};

/** Renders templates/backoffice/`name`.eta with `data`, the response's locals and the helpers. */
export function renderPage(response: Response, name: string, data: object = {}): void {
  const url = new URL(response.req.originalUrl, 'http://localhost');
  const completedAction = url.searchParams.get('completed');

  /** The current page's query string with `changes` applied. */
  function createQueryString(changes: Record<string, string | number>): string {
    const parameters = {
      ...Object.fromEntries(url.searchParams),
      completed: '',
      page: '',
      ...changes,
    };
    const entries = Object.entries(parameters).filter(([, value]) => value !== '');
    return `?${new URLSearchParams(entries)}`;
  }

  response.send(
    renderTemplate(`backoffice/${name}`, {
      ...helpers,
      ...response.locals,
      createQueryString,
      section: url.pathname.split('/')[2] ?? '',
      confirmation: Object.entries(labels.AUDIT_ACTIONS).find(
        ([action]) => action === completedAction,
      )?.[1],
      values: {},
      errors: {},
      ...data,
    }),
  );
}
