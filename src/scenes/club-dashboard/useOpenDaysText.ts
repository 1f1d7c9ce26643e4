import type {Schemas} from 'data/api';
import {useTranslation} from 'i18n';

export function useOpenDaysText(openingSlots: Schemas['OpeningSlot'][]): string {
  const {t} = useTranslation();
  const count = new Set(openingSlots.map(range => range.weekday)).size;
  return count > 0 ? t('club.overview.openDays', {count}) : t('club.overview.noOpenDays');
}
