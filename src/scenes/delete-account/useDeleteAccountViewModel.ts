import {useState} from 'react';
import {useToast} from 'components/Toast';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useDeleteAccount} from 'data/queries/account';
import {useCurrentUser} from 'data/queries/currentUser';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';

export function useDeleteAccountViewModel() {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useDeleteAccount(() => showToast(t('profile.deletion.done')));
  return {
    email: useCurrentUser().email,
    isOnline: useIsOnline(),
    isConfirming,
    setIsConfirming,
    deleteAccount: () => mutation.mutate(),
    isDeleting: mutation.isPending,
    errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
}
