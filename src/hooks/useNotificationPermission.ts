import {useCurrentUser} from 'data/queries/currentUser';
import {usePermission} from './usePermission';

export function useNotificationPermission() {
  const {pushEnabled} = useCurrentUser();
  const {status, request} = usePermission('notifications');
  return {
    /** The account has notifications on, and the phone does not allow them. */
    isMissing: pushEnabled && (status === 'denied' || status === 'blocked'),
    isBlocked: status === 'blocked',
    request,
  };
}
