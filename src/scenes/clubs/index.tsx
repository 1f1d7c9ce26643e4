import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card, ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useClubMemberships} from 'data/queries/clubs';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useStyles} from './styles';

const STATUS_BADGES = {
  open: {tone: 'highlight', icon: 'time'},
  granted: {tone: 'success', icon: 'checkmark-circle'},
  refused: {tone: 'primary', icon: 'close-circle'},
  revoked: {tone: 'neutral', icon: 'remove-circle'},
} as const;

function ClubRow({club}: {club: Schemas['ClubSummary']}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const status = t(club.usesReservations ? 'club.reservationsOn' : 'club.reservationsOff');
  return (
    <ListRow
      icon="shield"
      title={club.name}
      subtitle={club.needsSetup ? t('club.access.needsSetup') : status}
      onPress={() => navigation.navigate('ClubDashboard', {clubId: club.id})}
    />
  );
}

function RequestCard({request}: {request: Schemas['AccessRequest']}) {
  const styles = useStyles();
  const {t, formatDay} = useTranslation();
  return (
    <Card style={styles.request}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{request.clubName}</Text>
        <Text variant="caption" color="textMuted">
          {[request.locationName, request.role, formatDay(request.createdAt)].join(' · ')}
        </Text>
      </View>
      <Badge {...STATUS_BADGES[request.status]} label={t(`club.access.status.${request.status}`)} />
      {request.status === 'open' && <Text>{t('club.access.reviewHint')}</Text>}
    </Card>
  );
}

export function ClubsScene() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const query = useClubMemberships();
  const hasClubOrOpenRequest =
    Boolean(query.data?.clubs.length) || query.data?.requests.some(({status}) => status === 'open');
  // A granted request shows as its club.
  const requests = query.data?.requests.filter(({status}) => status !== 'granted') ?? [];
  return (
    <Screen
      header={<Header title={t('club.title')} />}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            variant={hasClubOrOpenRequest ? 'secondary' : 'primary'}
            icon="add"
            label={t('club.access.request')}
            onPress={() => navigation.navigate('RequestClubAccess')}
          />
        )
      }>
      <QueryState query={query}>
        {({clubs}) => (
          <>
            {clubs.length + requests.length === 0 && (
              <EmptyState
                icon="shield"
                title={t('club.access.emptyTitle')}
                message={t('club.access.emptyMessage')}
              />
            )}
            {clubs.length > 0 && (
              <>
                <SectionHeader title={t('club.access.clubs')} />
                <ListCard>
                  {clubs.map(club => (
                    <ClubRow key={club.id} club={club} />
                  ))}
                </ListCard>
              </>
            )}
            {requests.length > 0 && <SectionHeader title={t('club.access.requests')} />}
            {requests.map(request => (
              <RequestCard key={request.id} request={request} />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
