import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {useLocation} from 'data/queries/locations';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import type {Contacts} from './buzzDraft';
import {BuzzForm} from './BuzzForm';
import {useContacts} from './useContacts';

function LocationBuzzForm({contacts, locationId}: {contacts: Contacts; locationId: string}) {
  const {t} = useTranslation();
  const query = useLocation(locationId);
  return query.data ? (
    <BuzzForm contacts={contacts} initialLocation={{id: locationId, name: query.data.name}} />
  ) : (
    <Screen header={<Header title={t('buzz.new.title')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export function NewBuzzScene() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const locationId = useRouteParams<'NewBuzz'>()?.locationId;
  const query = useContacts();
  const contacts = query.data;
  if (contacts?.players.length) {
    return locationId ? (
      <LocationBuzzForm contacts={contacts} locationId={locationId} />
    ) : (
      <BuzzForm contacts={contacts} />
    );
  }
  return (
    <Screen header={<Header title={t('buzz.new.title')} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="people"
            title={t('friends.empty.title')}
            message={t('buzz.empty.withoutFriends')}
            action={{
              icon: 'search',
              label: t('friends.search.title'),
              onPress: () => navigation.navigate('PlayerSearch'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
