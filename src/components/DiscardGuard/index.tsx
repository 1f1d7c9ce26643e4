import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useTranslation} from 'i18n';

/** While `isActive`, asks before the screen is left. Pass `form.isDirty && !form.isSubmitting`. */
export function DiscardGuard({isActive}: {isActive: boolean}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
