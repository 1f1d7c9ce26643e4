import {TabHeader} from 'components/Header';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';

export function MapScene() {
  const {t} = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Map')} />} />;
}
