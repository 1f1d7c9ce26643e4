import {Banner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import type {LocationSummary} from 'data/queries/locations';
import {useTranslation} from 'i18n';
import type {LocationDetailViewModel} from './useLocationDetailViewModel';

export function CheckInFooter({
  location,
  viewModel: {checkInFlow, isOnline},
}: {
  location: LocationSummary;
  viewModel: LocationDetailViewModel;
}) {
  const {t, formatDuration} = useTranslation();
  const {activeCheckIn} = checkInFlow;
  if (activeCheckIn?.location.id === location.id) {
    return (
      <>
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={t('location.checkIn.active', {
            duration: formatDuration(activeCheckIn.minutesLeft),
          })}
        />
        <Button
          variant="secondary"
          icon="exit-outline"
          label={t('location.checkIn.checkOut')}
          isDisabled={!isOnline}
          isLoading={checkInFlow.isCheckingOut}
          onPress={checkInFlow.checkOut}
        />
      </>
    );
  }
  return (
    <>
      <OfflineBanner message={t('location.checkIn.offline')} />
      {isOnline && activeCheckIn && (
        <Text variant="caption" color="textMuted" align="center">
          {t('location.checkIn.replaces', {name: activeCheckIn.location.name})}
        </Text>
      )}
      <Button
        icon="location"
        label={t('location.checkIn.action')}
        isDisabled={!isOnline}
        onPress={() => checkInFlow.start(location)}
      />
    </>
  );
}
