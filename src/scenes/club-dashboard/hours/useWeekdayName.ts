import {setDay} from 'date-fns/setDay';
import {useTranslation} from 'i18n';

export function useWeekdayName(): (weekday: number) => string {
  const {formatDate} = useTranslation();
  return weekday =>
    formatDate(setDay(new Date(), weekday), 'EEEE').replace(/^./, letter => letter.toUpperCase());
}
