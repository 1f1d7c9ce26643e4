import type {ComponentType} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {hasErrorCode, type Schemas} from 'data/api';
import {useClub, useClubMemberships} from 'data/queries/clubs';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

export interface ClubPageProps {
  club: Schemas['Club'];
  refreshClub(): Promise<unknown>;
}

function AccessEnded() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  // Mounting the query refreshes the list to which the button returns.
  const {isFetching} = useClubMemberships();
  return (
    <EmptyState
      icon="lock-closed"
      title={t('club.access.endedTitle')}
      message={t('club.access.endedMessage')}
      action={{
        label: t('club.access.backToClubs'),
        isLoading: isFetching,
        onPress: () => navigation.popTo('Clubs'),
      }}
    />
  );
}

/** Returns a scene that renders `Page` with the route's club. Once access is revoked, the cached club is no longer shown. */
export function createClubScene(Page: ComponentType<ClubPageProps>): ComponentType {
  return function ClubScene() {
    const {t} = useTranslation();
    const query = useClub(useRouteParams<'ClubDashboard'>().clubId);
    const isRevoked = hasErrorCode(query.error, 'forbidden');
    if (query.data && !isRevoked) {
      return <Page club={query.data} refreshClub={query.refetch} />;
    }
    return (
      <Screen header={<Header title={t('club.title')} />}>
        {isRevoked ? <AccessEnded /> : <QueryState query={query}>{() => null}</QueryState>}
      </Screen>
    );
  };
}
