import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {BuzzProposal} from 'components/BuzzProposal';
import {CheckInSheet} from 'components/CheckIn';
import {Deferred} from 'components/Deferred';
import {Header} from 'components/Header';
import {Leaderboard} from 'components/Leaderboard';
import {LocationFacts} from 'components/LocationFacts';
import {MenuSheet} from 'components/MenuSheet';
import {OpenLobbies} from 'components/OpenLobbies';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {formatAddress} from 'data/queries/locations';
import {useTranslation} from 'i18n';
import {ActionTiles} from './ActionTiles';
import {CheckInFooter} from './CheckInFooter';
import {FloatingHeader, LocationMap, MAP_HEIGHT} from './LocationHeader';
import {PresentPlayers} from './PresentPlayers';
import {ReportSheet} from './ReportSheet';
import {useStyles} from './styles';
import {
  type LocationDetailViewModel,
  useLocationDetailViewModel,
} from './useLocationDetailViewModel';

/** A longer name is set smaller, so that its words do not break. */
const MAX_TITLE_LENGTH = 20;

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={76} />
    <SkeletonBlock height={32} width="60%" />
    <SkeletonBlock height={16} width="80%" />
    <SkeletonBlock height={64} />
    <SkeletonBlock height={64} />
    <SkeletonBlock height={180} />
  </Skeleton>
);

function LocationDetail({
  location,
  viewModel,
}: {
  location: Schemas['Location'];
  viewModel: LocationDetailViewModel;
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isScrolled, setIsScrolled] = useState(false);
  const {buzzId, isOnline, visibleSheet, openSheet, closeSheet} = viewModel;
  const isActive = location.status === 'active';
  return (
    <Screen
      isFullBleed
      header={
        <FloatingHeader
          title={isScrolled ? location.name : undefined}
          onOpenMenu={() => openSheet('menu')}
        />
      }
      footer={isActive && <CheckInFooter location={location} viewModel={viewModel} />}
      onRefresh={viewModel.refresh}
      contentStyle={styles.content}
      scrollProps={{
        scrollEventThrottle: 50,
        onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > MAP_HEIGHT - 56),
      }}>
      <LocationMap location={location} />
      <View>
        <Text
          role="heading"
          variant={location.name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'}>
          {location.name}
        </Text>
        <Text selectable color="textMuted">
          {formatAddress(location)}
        </Text>
      </View>
      <LocationFacts location={location} />
      {buzzId ? <BuzzProposal buzzId={buzzId} /> : null}
      {isActive ? (
        <ActionTiles location={location} viewModel={viewModel} />
      ) : (
        <Banner icon="eye-off" message={t('location.errors.location_hidden')} />
      )}
      <Deferred>
        {isActive && <OpenLobbies locationId={location.id} />}
        {/* A cached list of who is here would be out of date. */}
        {isActive && isOnline && <PresentPlayers location={location} viewModel={viewModel} />}
        <SectionHeader title={t('location.leaderboard')} />
        <Leaderboard locationId={location.id} />
        {location.sourceCredit ? (
          <Text variant="caption" color="textMuted">
            {t('location.source', {credit: location.sourceCredit})}
          </Text>
        ) : null}

        <MenuSheet
          isVisible={visibleSheet === 'menu'}
          title={location.name}
          onClose={closeSheet}
          items={[
            {
              label: t('common.share'),
              icon: 'share-social',
              onPress: () => viewModel.share(location),
            },
            isActive &&
              location.canEdit && {
                label: t('location.edit'),
                icon: 'create',
                isDisabled: !isOnline,
                onPress: viewModel.edit,
              },
            isActive && {
              label: t('location.report.title'),
              icon: 'flag',
              isDisabled: !isOnline,
              onPress: () => openSheet('report'),
            },
          ]}
        />
        <ReportSheet
          locationId={location.id}
          isVisible={visibleSheet === 'report'}
          onClose={closeSheet}
        />
        <CheckInSheet flow={viewModel.checkInFlow} />
      </Deferred>
    </Screen>
  );
}

export function LocationDetailScene() {
  const viewModel = useLocationDetailViewModel();
  const {query} = viewModel;
  return query.data ? (
    <LocationDetail location={query.data} viewModel={viewModel} />
  ) : (
    <Screen header={<Header />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
