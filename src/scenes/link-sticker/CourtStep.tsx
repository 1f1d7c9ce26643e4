import {useState} from 'react';
import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {ChoiceRow} from 'components/ChoiceRow';
import {Header} from 'components/Header';
import {PositionProblemSheet} from 'components/PositionProblemSheet';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {type LocationSummary, useLocation} from 'data/queries/locations';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import type {LinkStickerViewModel} from './useLinkStickerViewModel';

export function CourtStep({
  location,
  viewModel,
}: {
  location: LocationSummary;
  viewModel: LinkStickerViewModel;
}) {
  const styles = useStyles();
  const {t, formatCourtLabel} = useTranslation();
  const isOnline = useIsOnline();
  const query = useLocation(location.id);
  const [chosenCourt, setChosenCourt] = useState<Schemas['Court']>();
  const court = query.data?.courts.length === 1 ? query.data.courts[0] : chosenCourt;
  const {position, isLinking, errorMessage} = viewModel;
  const link = () => court && viewModel.link(court.id);
  const linkLabel = court
    ? t('stickers.link.confirm', {court: formatCourtLabel(court.label)})
    : t('stickers.link.selectCourt');
  return (
    <Screen
      header={
        <Header title={t('stickers.link.title')} detail={t('location.form.step', {step: 2})} />
      }
      footer={
        <>
          <OfflineBanner message={t('stickers.link.offline')} />
          <ErrorBanner message={errorMessage} />
          <Button
            label={position.isLocating ? t('stickers.link.locating') : linkLabel}
            isDisabled={!court || !isOnline}
            isLoading={isLinking}
            onPress={link}
          />
        </>
      }>
      <View style={styles.question}>
        <Badge icon="location" label={location.name} />
        <Text role="heading" variant="title">
          {t('stickers.link.chooseCourt')}
        </Text>
        <Text color="textMuted">{t('stickers.link.permanent')}</Text>
      </View>
      <QueryState query={query}>
        {({courts}) => (
          <ListCard role="radiogroup" aria-label={t('stickers.link.chooseCourt')}>
            {courts.map(option => (
              <ChoiceRow
                key={option.id}
                title={formatCourtLabel(option.label)}
                isSelected={option.id === court?.id}
                isDisabled={isLinking}
                onPress={() => setChosenCourt(option)}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
      <PositionProblemSheet problem={position.problem} onRetry={link} onClose={position.dismiss} />
    </Screen>
  );
}
