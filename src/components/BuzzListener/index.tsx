import {useQueryClient} from '@tanstack/react-query';
import {type PropsWithChildren, useEffect} from 'react';
import {useToast} from 'components/Toast';
import type {Schemas} from 'data/api';
import {friendsKey} from 'data/queries/friends';
import {groupsKey} from 'data/queries/groups';
import {inboxKey} from 'data/queries/inbox';
import {useSocket, useSocketMessage, useSocketSync} from 'data/realtime/socket';
import {useIsForeground} from 'hooks/useIsForeground';
import {type Translator, useTranslation} from 'i18n';
import {useServices} from 'services';

const SYNCED_KEYS = [inboxKey, friendsKey, groupsKey];

function createNotification(
  {buzzId, senderName, message, location, proposedAt}: Schemas['PushPayload'],
  {t, formatDay, formatTime}: Translator,
) {
  const time = proposedAt && `${formatDay(proposedAt)} ${formatTime(proposedAt)}`;
  return {
    id: buzzId,
    title: t('buzz.notificationTitle', {name: senderName}),
    body: [message || t('buzz.defaultMessage'), location?.name, time].filter(Boolean).join(' · '),
    url: location
      ? `carreau://locations/${location.id}?buzzId=${buzzId}`
      : `carreau://buzzes/${buzzId}`,
  };
}

/** Keeps the inbox, friends and groups current, and turns a push into a local notification. */
export function BuzzListener({children}: PropsWithChildren) {
  const {permissions, notifications, crashReporter} = useServices();
  const translator = useTranslation();
  const queryClient = useQueryClient();
  const socket = useSocket();
  const showToast = useToast();
  const isForeground = useIsForeground();

  function reloadQueries(...queryKeys: string[][]) {
    queryKeys.forEach(queryKey => queryClient.invalidateQueries({queryKey}));
  }

  /** A Buzz that the player could not have seen stays unacknowledged, so that the server mails it. */
  async function presentPush(payload: Schemas['PushPayload']) {
    const notification = createNotification(payload, translator);
    if ((await permissions.check('notifications')) === 'granted') {
      await notifications.show(notification);
    } else if (isForeground) {
      showToast(notification.title, 'info');
    } else {
      return;
    }
    socket.send({type: 'acknowledge_push', buzzId: payload.buzzId});
  }

  // The socket may have opened before this mount, while the cache was being restored.
  useEffect(() => {
    SYNCED_KEYS.forEach(queryKey => queryClient.invalidateQueries({queryKey, refetchType: 'none'}));
  }, [queryClient]);
  useSocketSync(() => reloadQueries(...SYNCED_KEYS));
  useSocketMessage(message => {
    if (message.type === 'push') {
      presentPush(message.payload).catch(crashReporter.recordError);
    } else if (message.type === 'inbox_changed') {
      reloadQueries(inboxKey);
    } else if (message.type === 'contacts_changed') {
      reloadQueries(friendsKey, groupsKey);
    }
  });
  return children;
}
