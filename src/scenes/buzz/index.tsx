import {View} from 'react-native';
import {OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {TabHeader} from 'components/Header';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {FriendList} from './FriendList';
import {GroupList} from './GroupList';
import {Inbox} from './Inbox';
import {useStyles} from './styles';
import {SEGMENTS, useBuzzViewModel} from './useBuzzViewModel';

const MAIN_ACTIONS = {
  inbox: {icon: 'add', label: 'buzz.new.title', route: 'NewBuzz'},
  friends: {icon: 'search', label: 'friends.search.title', route: 'PlayerSearch'},
  groups: {icon: 'add', label: 'friends.groups.new', route: 'NewGroup'},
} as const;

export function BuzzScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {segment, selectSegment, requestCount, hasNoContacts} = useBuzzViewModel();
  const {icon, label, route} =
    MAIN_ACTIONS[segment === 'inbox' && hasNoContacts ? 'friends' : segment];
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.Buzz')} />}
      footer={
        // In the inbox, Join is the primary button.
        <Button
          variant={route === 'NewBuzz' ? 'secondary' : 'primary'}
          icon={icon}
          label={t(label)}
          onPress={() => navigation.navigate(route)}
        />
      }>
      <View style={styles.controls}>
        <SegmentedControl
          options={SEGMENTS.map(value => ({value, label: t(`buzz.segments.${value}`)}))}
          value={segment}
          onChange={selectSegment}
        />
        <OfflineBanner message={t('buzz.offline')} />
      </View>
      {segment === 'inbox' && (
        <Inbox
          requestCount={requestCount}
          hasNoContacts={hasNoContacts}
          onOpenFriends={() => selectSegment('friends')}
        />
      )}
      {segment === 'friends' && <FriendList />}
      {segment === 'groups' && <GroupList />}
    </Screen>
  );
}
