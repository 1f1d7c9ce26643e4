import {View} from 'react-native';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {StickerIllustration} from 'components/StickerIllustration';
import {StickerLimitBanner} from 'components/StickerLimitBanner';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {RequestCard} from './RequestCard';
import {useStyles} from './styles';
import {useStickersViewModel} from './useStickersViewModel';

const STEPS = [
  {key: 'request', icon: 'mail'},
  {key: 'attach', icon: 'pricetag'},
  {key: 'link', icon: 'scan'},
] as const;

function Introduction() {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.introduction}>
        <StickerIllustration height={160} />
        <Text role="heading" variant="subtitle" align="center">
          {t('stickers.introductionTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t('stickers.introduction')}
        </Text>
      </View>
      <ListCard>
        {STEPS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`stickers.steps.${key}.title`)}
            subtitle={t(`stickers.steps.${key}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function StickersScene() {
  const {t} = useTranslation();
  const {query, nextRequestAt, requestStickers, openScanner} = useStickersViewModel();
  return (
    <Screen
      header={<Header title={t('stickers.title')} />}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <>
            <Button
              label={t('stickers.request.title')}
              isDisabled={nextRequestAt !== undefined}
              onPress={requestStickers}
            />
            {query.data.items.length === 0 && (
              <Button variant="text" label={t('stickers.alreadyHaveOne')} onPress={openScanner} />
            )}
          </>
        )
      }>
      <StickerLimitBanner nextRequestAt={nextRequestAt} />
      <QueryState query={query}>
        {({items}) =>
          items.length === 0 ? (
            <Introduction />
          ) : (
            <>
              <ListCard>
                <ListRow
                  icon="scan"
                  title={t('stickers.scanSticker')}
                  subtitle={t('stickers.scanHint')}
                  onPress={openScanner}
                />
              </ListCard>
              <SectionHeader title={t('stickers.ownRequests')} />
              {items.map(request => (
                <RequestCard key={request.id} request={request} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
