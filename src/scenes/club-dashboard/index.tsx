import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Banner} from 'components/Banner';
import {ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {countCourts} from './clubFigures';
import {type ClubPageProps, createClubScene} from './createClubScene';
import {useStyles} from './styles';
import {TodayCard} from './TodayCard';
import {useOpenDaysText} from './useOpenDaysText';

function OverviewPage({club, refreshClub}: ClubPageProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openDaysText = useOpenDaysText(club.openingSlots);
  const params = {clubId: club.id};
  const header = <Header title={t('club.title')} />;

  if (club.needsSetup) {
    return (
      <Screen hasGlow header={header}>
        <EmptyState
          icon="shield-checkmark"
          title={club.name}
          message={t('club.setup.invitation')}
          action={{
            label: t('club.setup.title'),
            onPress: () => navigation.navigate('ClubSetup', params),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen hasGlow header={header} onRefresh={refreshClub}>
      <View style={styles.identity}>
        <Text role="heading" variant="title" style={styles.name}>
          {club.name}
        </Text>
        {club.usesReservations ? (
          <Badge tone="success" icon="checkmark-circle" label={t('club.reservationsOn')} />
        ) : (
          <Badge icon="pause-circle" label={t('club.reservationsOff')} />
        )}
      </View>
      {club.isLocationHidden && <Banner icon="eye-off" message={t('club.overview.hidden')} />}
      {club.usesReservations && club.openingSlots.length === 0 && (
        <Banner icon="time" message={t('club.overview.noHours')} />
      )}
      <TodayCard club={club} />
      <SectionHeader title={t('club.overview.manage')} />
      <ListCard>
        <ListRow
          icon="grid"
          title={t('club.courts.title')}
          subtitle={t('club.overview.courts', countCourts(club))}
          onPress={() => navigation.navigate('ClubCourts', params)}
        />
        <ListRow
          icon="time"
          title={t('club.hours.title')}
          subtitle={openDaysText}
          onPress={() => navigation.navigate('ClubHours', params)}
        />
        <ListRow
          icon="lock-closed"
          title={t('club.blocks.title')}
          subtitle={
            club.blockedDates.length > 0
              ? t('club.overview.blocks', {count: club.blockedDates.length})
              : undefined
          }
          onPress={() => navigation.navigate('ClubBlockedDates', params)}
        />
        <ListRow
          icon="settings"
          title={t('club.settings.title')}
          onPress={() => navigation.navigate('ClubSettings', params)}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="location"
          title={t('club.overview.location')}
          subtitle={t('club.overview.locationHint')}
          onPress={() => navigation.navigate('LocationDetail', {locationId: club.locationId})}
        />
        <ListRow
          icon="qr-code"
          title={t('club.overview.stickers')}
          subtitle={t('club.overview.stickersHint')}
          onPress={() => navigation.navigate('Stickers')}
        />
      </ListCard>
    </Screen>
  );
}

export const ClubDashboardScene = createClubScene(OverviewPage);
