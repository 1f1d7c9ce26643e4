import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';
import {persistedQueryOptions} from './queryClient';

export type Group = Schemas['Group'];

export const groupsKey = ['groups'];
export const GROUP_NAME_LIMITS = {minLength: 2, maxLength: 40};

export function useGroups() {
  const api = useApi();
  return useQuery({
    queryKey: groupsKey,
    queryFn: async () => (await api.get('/groups')).items,
    ...persistedQueryOptions,
  });
}

function useReloadGroups() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: groupsKey});
}

export function useCreateGroup() {
  const api = useApi();
  return useCreateMutation({
    create: (body: Schemas['NewGroup'], idempotencyKey) =>
      api.post('/groups', {body, idempotencyKey}),
    onSuccess: useReloadGroups(),
  });
}

export function useRenameGroup(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (name: string) => api.patch('/groups/{id}', {path: {id}, body: {name}}),
    onSuccess: useReloadGroups(),
  });
}

export function useDeleteGroup(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.delete('/groups/{id}', {path: {id}}),
    onSuccess: useReloadGroups(),
  });
}

export function useAddGroupMembers(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (memberIds: string[]) =>
      api.post('/groups/{id}/members', {path: {id}, body: {memberIds}}),
    onSuccess: useReloadGroups(),
  });
}

export function useRemoveGroupMember(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (userId: string) =>
      api.delete('/groups/{id}/members/{userId}', {path: {id, userId}}),
    onSuccess: useReloadGroups(),
  });
}
