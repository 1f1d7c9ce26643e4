import {BuzzListener} from 'components/BuzzListener';
import type {Buzz} from 'data/queries/inbox';
import {AddGroupMembersScene} from 'scenes/add-group-members';
import {BlockedPlayersScene} from 'scenes/blocked-players';
import {BuzzScene} from 'scenes/buzz';
import {BuzzDetailScene} from 'scenes/buzz-detail';
import {GroupScene} from 'scenes/group';
import {NewBuzzScene} from 'scenes/new-buzz';
import {NewGroupScene} from 'scenes/new-group';
import {PlayerScene} from 'scenes/player';
import {PlayerSearchScene} from 'scenes/player-search';
import type {Feature} from '../types';

export type SocialParamList = {
  /** Each parameter fills in part of the form. */
  NewBuzz:
    {locationId?: string; groupId?: string; recipientId?: string; repeatedBuzz?: Buzz} | undefined;
  /** A received Buzz with a location continues to Location Detail. */
  BuzzDetail: {buzzId: string};
  Player: {userId: string};
  PlayerSearch: undefined;
  BlockedPlayers: undefined;
  Group: {groupId: string};
  NewGroup: undefined;
  AddGroupMembers: {groupId: string};
};

export const socialFeature: Feature = {
  tabs: {Buzz: BuzzScene},
  screens: {
    NewBuzz: NewBuzzScene,
    BuzzDetail: BuzzDetailScene,
    Player: PlayerScene,
    PlayerSearch: PlayerSearchScene,
    BlockedPlayers: BlockedPlayersScene,
    Group: GroupScene,
    NewGroup: NewGroupScene,
    AddGroupMembers: AddGroupMembersScene,
  },
  links: {BuzzDetail: 'buzzes/:buzzId', Player: 'players/:userId'},
  Provider: BuzzListener,
};
