import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {ChoiceSheet} from 'components/ChoiceSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Deferred} from 'components/Deferred';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {LANGUAGES, useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {NameSheet} from './NameSheet';
import {PrivacySection} from './PrivacySection';
import {useStyles} from './styles';
import {useProfileViewModel} from './useProfileViewModel';

const THEMES = ['dark', 'light'] as const;

export function ProfileScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {
    user,
    preferences,
    unsentEndCount,
    signOut,
    visibleSheet,
    openSheet,
    closeSheet,
    changePreferences,
  } = useProfileViewModel();
  const languageLabels = {
    system: t('profile.followPhone'),
    nl: 'Nederlands',
    fr: 'Français',
    en: 'English',
  };
  const themeLabels = {
    system: t('profile.followPhone'),
    dark: t('profile.themes.dark'),
    light: t('profile.themes.light'),
  };

  return (
    <Screen
      hasGlow
      header={
        <Header
          title={t('profile.title')}
          actions={
            <IconButton
              icon="create-outline"
              label={t('profile.editName')}
              onPress={() => openSheet('name')}
            />
          }
        />
      }>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={84} />
        <Text variant="title" align="center" style={styles.text}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textMuted" align="center" style={styles.text}>
          {user.email}
        </Text>
        <Badge
          tone="highlight"
          icon="trending-up"
          label={t('profile.rating', {rating: user.rating})}
        />
      </View>
      <ListCard>
        <ListRow
          icon="calendar"
          title={t('profile.reservations')}
          onPress={() => navigation.navigate('MyReservations')}
        />
        <ListRow
          icon="qr-code"
          title={t('profile.stickers')}
          onPress={() => navigation.navigate('Stickers')}
        />
        <ListRow
          icon="shield"
          title={t('profile.club')}
          onPress={() => navigation.navigate('Clubs')}
        />
      </ListCard>
      <SectionHeader title={t('profile.settings')} />
      <ListCard>
        <ListRow
          icon="notifications"
          title={t('profile.notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="language"
          title={t('profile.language')}
          subtitle={languageLabels[preferences.language]}
          onPress={() => openSheet('language')}
        />
        <ListRow
          icon="contrast"
          title={t('profile.theme')}
          subtitle={themeLabels[preferences.theme]}
          onPress={() => openSheet('theme')}
        />
        <ListRow
          icon="information-circle"
          title={t('profile.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Deferred>
        <PrivacySection />
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => openSheet('signOut')}
        />
        <Button
          variant="text"
          label={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Deferred>

      {visibleSheet === 'name' && <NameSheet onClose={closeSheet} />}
      <ChoiceSheet
        isVisible={visibleSheet === 'language'}
        title={t('profile.language')}
        options={(['system', ...LANGUAGES] as const).map(value => ({
          value,
          label: languageLabels[value],
        }))}
        value={preferences.language}
        onChange={language => changePreferences({language})}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isVisible={visibleSheet === 'theme'}
        title={t('profile.theme')}
        options={(['system', ...THEMES] as const).map(value => ({
          value,
          label: themeLabels[value],
        }))}
        value={preferences.theme}
        onChange={theme => changePreferences({theme})}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'signOut'}
        title={t('profile.signOutTitle')}
        message={
          unsentEndCount > 0
            ? t('profile.unsentEnds', {count: unsentEndCount})
            : t('profile.signOutMessage')
        }
        confirmLabel={t('profile.signOut')}
        onConfirm={signOut}
        onClose={closeSheet}
      />
    </Screen>
  );
}
