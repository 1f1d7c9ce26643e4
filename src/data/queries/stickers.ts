import {useQuery, useQueryClient} from '@tanstack/react-query';
import {type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';

const requestsKey = ['stickers', 'requests'];

export function useStickerRequests() {
  const api = useApi();
  return useQuery({queryKey: requestsKey, queryFn: () => api.get('/sticker-requests')});
}

export function useRequestStickers() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    create: (body: Schemas['NewStickerRequest'], idempotencyKey) =>
      api.post('/sticker-requests', {body, idempotencyKey}),
    onSuccess(request) {
      queryClient.setQueryData<Schemas['StickerRequestList']>(
        requestsKey,
        list =>
          list && {...list, items: [request, ...list.items.filter(({id}) => id !== request.id)]},
      );
    },
    // Both a new request and a refusal can mean that the limit is reached.
    onSettled: () => void queryClient.invalidateQueries({queryKey: requestsKey}),
  });
}

export function useLinkSticker(code: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    create: (body: Schemas['StickerLink'], idempotencyKey) =>
      api.post('/stickers/{code}/link', {path: {code}, body, idempotencyKey}),
    // The variables can hold the player's exact position.
    gcTime: 0,
    onSuccess: () => void queryClient.invalidateQueries({queryKey: requestsKey}),
  });
}
