import {useToast} from 'components/Toast';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {type Player, type RelationChange, useChangeRelation} from 'data/queries/friends';
import {useTranslation} from 'i18n';
import {useNotificationPermission} from 'hooks/useNotificationPermission';

const REMOVAL_RESULTS: Partial<Record<Player['relation'], 'declined' | 'withdrawn'>> = {
  request_received: 'declined',
  request_sent: 'withdrawn',
};

/** Changes the relation with `player`, and reports the result in a toast. */
export function useRelationActions({id, displayName, relation}: Player) {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const notificationPermission = useNotificationPermission();
  const mutation = useChangeRelation();
  const results = {
    add: relation === 'request_received' ? 'accepted' : 'requested',
    remove: REMOVAL_RESULTS[relation] ?? 'removed',
    block: 'blocked',
    unblock: 'unblocked',
  } as const;

  // The result can remove the row that calls this, and `mutate` skips its callbacks after an unmount.
  async function changeRelation(change: RelationChange) {
    try {
      await mutation.mutateAsync({playerId: id, change});
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    showToast(t(`friends.results.${results[change]}`, {name: displayName}));
    // With a friend, a Buzz can arrive for the first time.
    if (change === 'add' && notificationPermission.isMissing && !notificationPermission.isBlocked) {
      await notificationPermission.request();
    }
  }

  return {
    changeRelation,
    pendingChange: mutation.isPending ? mutation.variables.change : undefined,
  };
}
