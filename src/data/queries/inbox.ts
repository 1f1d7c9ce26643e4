import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';
import {persistedQueryOptions} from './queryClient';

export type Buzz = Schemas['Buzz'];
export type Reply = NonNullable<Buzz['ownReply']>;

export const BUZZ_LIMITS = {
  message: {minLength: 0, maxLength: 140},
  maxRecipientCount: 50,
  maxDailyCount: 20,
  maxDaysAhead: 60,
};

export const inboxKey = ['inbox'];
const itemsKey = [...inboxKey, 'items'];
const unreadCountKey = [...inboxKey, 'unreadCount'];
const getBuzzKey = (id: string) => [...inboxKey, 'buzz', id];

export function useInbox() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: itemsKey,
    // A persisted page parameter of undefined is restored as null.
    queryFn: ({pageParam}) => api.get('/inbox', {query: {cursor: pageParam ?? undefined}}),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    ...persistedQueryOptions,
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const {data} = useQuery({
    queryKey: unreadCountKey,
    queryFn: () => api.get('/inbox/unread-count'),
    ...persistedQueryOptions,
  });
  return data?.count ?? 0;
}

/** The inbox's copy is shown while the Buzz loads, and offline. */
function useBuzz(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getBuzzKey(id),
    queryFn: () => api.get('/buzzes/{id}', {path: {id}}),
    placeholderData: () =>
      queryClient
        .getQueryData<InfiniteData<{items: Schemas['InboxItem'][]}>>(itemsKey)
        ?.pages.flatMap(page => page.items)
        .find((item): item is Buzz => item.type === 'buzz' && item.id === id),
  });
}

export function useBuzzAllowance() {
  const api = useApi();
  return useQuery({
    queryKey: [...inboxKey, 'allowance'],
    queryFn: () => api.get('/buzzes/allowance'),
    staleTime: 0,
  });
}

export function useSendBuzz() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    create: (body: Schemas['NewBuzz'], idempotencyKey) =>
      api.post('/buzzes', {body, idempotencyKey}),
    onSettled: () => void queryClient.invalidateQueries({queryKey: inboxKey}),
  });
}

export function useReplyToBuzz(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reply: Reply) => api.put('/buzzes/{id}/reply', {path: {id}, body: {reply}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: inboxKey}),
  });
}

/** Clears the tab's badge. The loaded items keep their marks until the list reloads. */
export function useMarkInboxRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (until: string) => api.post('/inbox/read', {body: {until}}),
    async onSuccess() {
      await queryClient.invalidateQueries({queryKey: inboxKey, refetchType: 'none'});
      await queryClient.invalidateQueries({queryKey: unreadCountKey});
    },
  });
}

function useMarkBuzzRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.post('/buzzes/{id}/read', {path: {id}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: inboxKey}),
  });
}

/** Loads a Buzz for a screen that shows it, and marks it read. */
export function useOpenedBuzz(buzzId: string) {
  const query = useBuzz(buzzId);
  const {mutate: markRead} = useMarkBuzzRead();
  const isUnread = query.data?.isUnread;
  useEffect(() => {
    if (isUnread) {
      markRead(buzzId);
    }
  }, [buzzId, isUnread, markRead]);
  return query;
}
