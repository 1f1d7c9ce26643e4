import {useState} from 'react';
import {useToast} from 'components/Toast';
import type {Schemas} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useCurrentUser} from 'data/queries/currentUser';
import {type Group, useDeleteGroup, useRemoveGroupMember} from 'data/queries/groups';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

export type Removal =
  {type: 'delete' | 'leave'} | {type: 'removeMember'; member: Schemas['PlayerReference']};

export function useGroupViewModel(group: Group) {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const deleteGroup = useDeleteGroup(group.id);
  const removeMember = useRemoveGroupMember(group.id);
  const [sheet, setSheet] = useState<{type: 'menu' | 'rename'} | Removal>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeSheet() {
    setSheet(undefined);
    setErrorMessage(undefined);
  }

  async function confirmRemoval(removal: Removal) {
    try {
      if (removal.type === 'delete') {
        await deleteGroup.mutateAsync();
      } else {
        await removeMember.mutateAsync(
          removal.type === 'removeMember' ? removal.member.id : user.id,
        );
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    closeSheet();
    showToast(t(`friends.groups.${removal.type}.result`));
    if (removal.type !== 'removeMember') {
      navigation.goBack();
    }
  }

  return {
    userId: user.id,
    isOwner: group.ownerId === user.id,
    sheet,
    openSheet: setSheet,
    closeSheet,
    confirmRemoval,
    isRemoving: deleteGroup.isPending || removeMember.isPending,
    errorMessage,
  };
}
