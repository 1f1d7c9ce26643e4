import {Badge} from 'components/Badge';
import {useTranslation} from 'i18n';

export function BossBadge() {
  const {t} = useTranslation();
  return <Badge tone="highlight" icon="trophy" label={t('history.boss')} />;
}
