import {useQuery, useQueryClient} from '@tanstack/react-query';
import {type PermissionName, type PermissionStatus, useServices} from 'services';

/** The status of a permission, shared between screens and checked again when the app returns from Settings. */
export function usePermission(name: PermissionName) {
  const {permissions} = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const {data: status} = useQuery({
    queryKey,
    async queryFn(): Promise<PermissionStatus> {
      const checkedStatus = await permissions.check(name);
      // Android's check cannot tell a blocked permission from a denied one.
      const wasBlocked = queryClient.getQueryData(queryKey) === 'blocked';
      return checkedStatus === 'denied' && wasBlocked ? 'blocked' : checkedStatus;
    },
    networkMode: 'always',
    staleTime: 0,
  });

  async function request(): Promise<PermissionStatus> {
    const requestedStatus = await permissions.request(name);
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, requestedStatus);
    return requestedStatus;
  }

  return {status, request};
}
