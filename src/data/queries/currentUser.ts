import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {type Schemas, useApi} from 'data/api';
import {useSession} from 'data/session';
import {writeUser} from 'data/session/storedSession';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

export const currentUserKey = ['currentUser'];

/** Undefined while signed out. */
export function useOptionalUser(): Schemas['User'] | undefined {
  const api = useApi();
  const {session} = useSession();
  const {data} = useQuery({
    queryKey: currentUserKey,
    queryFn: () => api.get('/me'),
    enabled: session !== undefined,
  });
  return data ?? session?.user;
}

export function useCurrentUser(): Schemas['User'] {
  const user = useOptionalUser();
  if (!user) {
    throw new Error('useCurrentUser requires a session; use useOptionalUser on public screens');
  }
  return user;
}

export function useUpdateCurrentUser() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['UserUpdate']) => api.patch('/me', {body}),
    async onSuccess(user, update) {
      await queryClient.cancelQueries({queryKey: currentUserKey});
      queryClient.setQueryData(currentUserKey, user);
      if (update.displayName !== undefined) {
        void queryClient.invalidateQueries();
      }
    },
  });
}

/** Stores the user for an offline start, and tells the server which language to write mail in. */
export function useCurrentUserSync(): void {
  const services = useServices();
  const user = useOptionalUser();
  const {language} = useTranslation();
  const isOnline = useIsOnline();
  const {mutate: updateUser} = useUpdateCurrentUser();

  useEffect(() => {
    if (user) {
      writeUser(services, user).catch(services.crashReporter.recordError);
    }
  }, [services, user]);

  const mailLanguage = user?.language;
  useEffect(() => {
    if (isOnline && mailLanguage && mailLanguage !== language) {
      updateUser({language});
    }
  }, [isOnline, language, mailLanguage, updateUser]);
}
