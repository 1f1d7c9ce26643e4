import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import {nl} from 'date-fns/locale/nl';
import type {Language, Translate} from './translate';

const DATE_LOCALES = {en: enGB, nl, fr};

/** A Date, epoch milliseconds or an ISO timestamp. Pass a date without a time through `parseISO` first. */
type DateInput = Date | number | string;

export function createFormatters(language: Language, t: Translate) {
  /** `pattern` is a date-fns format string. */
  const formatDate = (date: DateInput, pattern: string) =>
    // Dutch abbreviates a weekday to two letters ("vr"), which date-fns calls EEEEEE.
    format(date, language === 'nl' ? pattern.replace(/\bEEE\b/, 'EEEEEE') : pattern, {
      locale: DATE_LOCALES[language],
    });
  const formatTime = (date: DateInput) => formatDate(date, 'HH:mm');

  function formatDecimal(value: number, fractionDigitCount: number): string {
    return value.toFixed(fractionDigitCount).replace('.', language === 'en' ? '.' : ',');
  }

  /** "Today", "Tomorrow", "Yesterday" or "Wed 12 May". */
  function formatDay(date: DateInput, now: DateInput = Date.now()): string {
    switch (differenceInCalendarDays(date, now)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
    }
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.minutes', {minutes});
    }
    return minutes === 0
      ? t('common.hours', {hours})
      : t('common.hoursAndMinutes', {hours, minutes});
  }

  /** "Just now", "4 min ago", then the day and time. */
  function formatTimeAgo(date: DateInput, now: DateInput = Date.now()): string {
    const minutes = differenceInMinutes(now, date);
    if (minutes < 1) {
      return t('common.justNow');
    }
    return minutes < 60
      ? t('common.minutesAgo', {minutes})
      : `${formatDay(date, now)} ${formatTime(date)}`;
  }

  /** To 10 m below a kilometre. */
  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) {
      return `${roundedMeters}\u00A0m`;
    }
    return `${formatDecimal(meters / 1000, meters < 9950 ? 1 : 0)}\u00A0km`;
  }

  /** "Anouk, Joris and Maud". */
  function formatList(items: string[]): string {
    const last = items.at(-1) ?? '';
    return items.length < 2 ? last : t('common.list', {first: items.slice(0, -1).join(', '), last});
  }

  /** A numeric label becomes "Court 2"; a name that the board gave stays as it is. */
  function formatCourtLabel(label: string): string {
    return /^\d+$/.test(label) ? t('common.court', {label}) : label;
  }

  return {
    formatDate,
    formatTime,
    formatDay,
    formatDuration,
    formatTimeAgo,
    formatDecimal,
    formatDistance,
    formatList,
    formatCourtLabel,
  };
}
