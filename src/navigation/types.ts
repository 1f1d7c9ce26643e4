import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ComponentType, PropsWithChildren} from 'react';
import type {AccountParamList} from './features/account';
import type {CourtsParamList} from './features/courts';
import type {GamesParamList} from './features/games';
import type {ReservationsParamList} from './features/reservations';
import type {RulesParamList} from './features/rules';
import type {SocialParamList} from './features/social';
import type {StickersParamList} from './features/stickers';

export type TabParamList = {
  Map: {filter?: 'usesReservations'} | undefined;
  History: {segment?: 'games' | 'stats'} | undefined;
  Play: undefined;
  Buzz: {segment?: 'inbox' | 'friends' | 'groups'} | undefined;
  Rules: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  VerifyCode: {email: string; resendDelaySeconds: number};
  ChooseName: undefined;
} & AccountParamList &
  CourtsParamList &
  GamesParamList &
  ReservationsParamList &
  RulesParamList &
  SocialParamList &
  StickersParamList;

/** What one feature contributes to navigation. */
export interface Feature {
  tabs?: Partial<Record<keyof TabParamList, ComponentType>>;
  screens?: Partial<Record<keyof StackParamList, ComponentType>>;
  /** Screens that also open without an account. */
  publicScreens?: Partial<Record<keyof StackParamList, ComponentType>>;
  /** Paths after `carreau://`, such as `locations/:locationId`. */
  links?: Partial<Record<keyof StackParamList, string>>;
  /** Wraps the signed-in app, inside the navigation container. */
  Provider?: ComponentType<PropsWithChildren>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
