import {setDay} from 'date-fns/setDay';
import {useTranslation} from 'i18n';

export function useWeekdayNames() {
  const {formatDate} = useTranslation();
  /** As in a sentence, where Dutch and French write it in lower case. */
  const getWeekdayName = (weekday: number) => formatDate(setDay(new Date(), weekday), 'EEEE');
  const getWeekdayTitle = (weekday: number) =>
    getWeekdayName(weekday).replace(/^./, letter => letter.toUpperCase());
  return {getWeekdayName, getWeekdayTitle};
}
