import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {BoulesIllustration} from 'components/Illustration';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {Wordmark} from 'components/Wordmark';
import {useOpenUrl} from 'components/Toast/useOpenUrl';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useStyles} from './styles';

const CREDITS = [
  {name: 'places', url: 'https://www.geonames.org'},
  {name: 'postcodes', url: 'https://www.maxmind.com'},
  {name: 'map', url: 'https://www.mapbox.com/about/maps'},
  {name: 'typeface', url: 'https://openfontlicense.org'},
] as const;

export function AboutScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {config} = useServices();
  const openUrl = useOpenUrl();
  return (
    <Screen hasGlow header={<Header title={t('profile.about.title')} />}>
      <View style={styles.brand}>
        <BoulesIllustration height={96} />
        <Wordmark />
        <Text variant="caption" color="textMuted">
          {t('profile.about.version', {version: config.appVersion})}
        </Text>
      </View>
      <Text color="textMuted" align="center">
        {t('profile.about.meaning')}
      </Text>
      <Banner tone="success" icon="shield-checkmark" message={t('profile.about.privacy')} />
      <SectionHeader title={t('profile.about.credits')} />
      <ListCard>
        {CREDITS.map(({name, url}) => (
          <ListRow
            key={name}
            role="link"
            title={t(`profile.about.${name}`)}
            subtitle={t(`profile.about.${name}Credit`)}
            accessory={<Icon name="open-outline" size={20} color="textMuted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
