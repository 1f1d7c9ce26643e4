import {Banner} from 'components/Banner';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';

/** Says when the next sticker request is possible. It renders nothing without `nextRequestAt`. */
export function StickerLimitBanner({nextRequestAt}: {nextRequestAt: string | undefined}) {
  const {t, formatDate, formatTime} = useTranslation();
  const message =
    nextRequestAt &&
    t('stickers.limitReached', {
      date: formatDate(nextRequestAt, 'd MMMM'),
      time: formatTime(nextRequestAt),
    });
  useAnnouncement(message);
  return message ? <Banner icon="time" message={message} /> : null;
}
