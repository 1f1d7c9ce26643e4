import type {IconName} from 'components/Icon';
import {SwitchRow} from 'components/SwitchRow';
import {useToast} from 'components/Toast';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useCurrentUser, useUpdateCurrentUser} from 'data/queries/currentUser';
import {useTranslation} from 'i18n';

interface AccountSwitchRowProps {
  setting: 'pushEnabled' | 'buzzEmailEnabled' | 'checkInsFriendsOnly';
  icon: IconName;
}

/** A setting that the server stores. It switches at once, and switches back when saving fails. */
export function AccountSwitchRow({setting, icon}: AccountSwitchRowProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const {mutate, isPending, variables} = useUpdateCurrentUser();
  const pendingValue = isPending ? variables[setting] : undefined;
  return (
    <SwitchRow
      icon={icon}
      title={t(`profile.switches.${setting}.title`)}
      subtitle={t(`profile.switches.${setting}.description`)}
      value={pendingValue ?? user[setting]}
      onChange={value =>
        mutate({[setting]: value}, {onError: error => showToast(getErrorMessage(error), 'error')})
      }
    />
  );
}
