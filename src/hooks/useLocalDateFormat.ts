import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'i18n';

const PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  month: 'MMM',
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
};

/** Returns a formatter for a `yyyy-MM-dd` date in a club's time zone. The phone's zone does not shift it. */
export function useLocalDateFormat() {
  const {formatDate} = useTranslation();
  return (date: string, style: keyof typeof PATTERNS) =>
    formatDate(parseISO(date), PATTERNS[style]);
}
