import {useWindowDimensions, View} from 'react-native';
import {Banner, ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {Chip} from 'components/Chip';
import {ChoiceRow} from 'components/ChoiceRow';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Header} from 'components/Header';
import {LocationList} from 'components/LocationList';
import {MapPin} from 'components/MapPin';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useMapRetry} from 'hooks/useMapRetry';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useTheme} from 'theme';
import {useStyles} from './styles';
import type {LocationFormViewModel} from './useLocationFormViewModel';

const MIN_HEIGHT_WITHOUT_SCROLLING = 620;

export function PinStep({viewModel}: {viewModel: LocationFormViewModel}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {colorScheme} = useTheme();
  const tiles = useMapRetry();
  const {height} = useWindowDimensions();
  // A scroll view competes with the map for drags, so it scrolls only when the content needs it.
  const isScrollable = useIsLargeText() || height < MIN_HEIGHT_WITHOUT_SCROLLING;
  const {form, pin, position, duplicates, isOnline} = viewModel;
  return (
    <Screen
      header={
        <Header
          title={t('location.form.pinTitle')}
          detail={t('location.form.step', {step: 2})}
          onBack={viewModel.showDetails}
        />
      }
      scrollProps={{scrollEnabled: isScrollable}}
      contentStyle={styles.pinContent}
      footer={
        <>
          <OfflineBanner message={t('location.form.offline')} />
          <ErrorBanner message={viewModel.saveErrorMessage} />
          <Button
            label={t('location.form.save')}
            isDisabled={!isOnline || !pin.isConfirmed}
            isLoading={viewModel.isSaving}
            onPress={viewModel.saveUnlessDuplicate}
          />
        </>
      }>
      {tiles.hasFailed ? (
        <Banner
          icon="map"
          message={t('location.form.pinTilesFailed')}
          action={{label: t('map.retry'), onPress: tiles.retry}}
        />
      ) : (
        <Text color="textMuted">{t('location.form.pinHint')}</Text>
      )}
      <View style={[styles.mapFrame, isScrollable && styles.tallMapFrame]}>
        <MapView
          key={tiles.key}
          style={styles.fill}
          colorScheme={colorScheme}
          camera={pin.camera}
          isInteractive
          isAnimated={false}
          markers={[]}
          draggablePin={{
            ...pin.coordinates,
            element: <MapPin isLarge courtCount={form.values.courtCount} />,
            onDragEnd: pin.place,
          }}
          onPress={pin.place}
          onLoadError={tiles.onLoadError}
        />
        <View style={styles.positionButton}>
          <Chip
            icon="locate"
            label={
              position.isLocating
                ? t('location.checkIn.locatingTitle')
                : t('location.form.useMyPosition')
            }
            onPress={viewModel.placePinAtPosition}
          />
        </View>
      </View>
      <ListCard>
        <ChoiceRow
          role="checkbox"
          title={t('location.form.confirmPin')}
          subtitle={t('location.form.confirmPinHint')}
          isSelected={pin.isConfirmed}
          onPress={pin.toggleConfirmation}
        />
      </ListCard>

      <ConfirmSheet
        isVisible={duplicates.length > 0}
        title={t('location.form.duplicateTitle')}
        message={t('location.form.duplicateMessage')}
        confirmLabel={t('location.form.saveAnyway')}
        onConfirm={viewModel.saveAnyway}
        onClose={viewModel.dismissDuplicates}>
        <LocationList locations={duplicates} onSelect={({id}) => viewModel.openDuplicate(id)} />
      </ConfirmSheet>
    </Screen>
  );
}
