import {useMutation} from '@tanstack/react-query';
import {useApi} from 'data/api';
import {useSocket} from 'data/realtime/socket';
import {useSession} from 'data/session';
import {useServices} from 'services';

export function useExportAccount() {
  const api = useApi();
  const {share} = useServices();
  return useMutation({
    mutationFn: async () =>
      share.shareFile({
        filename: 'carreau-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await api.get('/me/export'), null, 2),
      }),
  });
}

export function useDeleteAccount(onDeleted: () => void) {
  const api = useApi();
  const socket = useSocket();
  const {endSession} = useSession();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    // If the server closed the socket, the session would end as expired, which keeps unsent ends on the phone.
    onMutate: () => socket.disconnect(),
    onError: () => socket.connect(),
    onSuccess() {
      endSession('signed_out');
      onDeleted();
    },
  });
}
