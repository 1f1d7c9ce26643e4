import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useToast} from '.';

/** Returns a function that hands a URL to another app, and shows a toast when none can open it. */
export function useOpenUrl(): (url: string) => void {
  const {linking} = useServices();
  const {t} = useTranslation();
  const showToast = useToast();
  return url =>
    void linking.openUrl(url).catch(() => showToast(t('common.errors.internal_error'), 'error'));
}
