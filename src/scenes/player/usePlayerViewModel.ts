import {useState} from 'react';
import {useRelationActions} from 'components/PlayerRow/useRelationActions';
import type {Player} from 'data/queries/friends';
import {useStackNavigation} from 'navigation/hooks';

export function usePlayerViewModel(player: Player) {
  const navigation = useStackNavigation();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'remove' | 'block'>();
  const {changeRelation, pendingChange} = useRelationActions(player);
  return {
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(undefined),
    pendingChange,
    changeRelation,
    openNewBuzz: () => navigation.navigate('NewBuzz', {recipientId: player.id}),
  };
}
