import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ReservationSummary} from 'components/ReservationSummary';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import type {ReserveViewModel} from './useReserveViewModel';

/** Confirms the chosen slot, or offers another court when it was just taken. */
export function ReserveSheet({viewModel}: {viewModel: ReserveViewModel}) {
  const {t, formatCourtLabel} = useTranslation();
  const {sheetKind, sheetOffer: offer, closeSheet} = viewModel;
  const isTaken = sheetKind === 'taken';
  const title = t(
    isTaken ? 'reservations.reserve.takenTitle' : 'reservations.reserve.confirmTitle',
  );
  useAnnouncement(isTaken ? title : undefined);

  if (!offer) {
    return (
      <Sheet
        isVisible={isTaken}
        title={title}
        onClose={closeSheet}
        footer={<Button label={t('reservations.reserve.otherTime')} onPress={closeSheet} />}>
        <Text color="textMuted">{t('reservations.reserve.takenEverywhere')}</Text>
      </Sheet>
    );
  }
  const court = formatCourtLabel(offer.courtLabel);
  return (
    <ConfirmSheet
      isVisible
      title={title}
      message={isTaken ? t('reservations.reserve.takenAlternative', {court}) : undefined}
      confirmLabel={
        isTaken
          ? t('reservations.reserve.takeAlternative', {court})
          : t('reservations.reserve.confirm')
      }
      cancelLabel={t(isTaken ? 'reservations.reserve.otherTime' : 'common.back')}
      isLoading={viewModel.isReserving}
      errorMessage={viewModel.errorMessage}
      onConfirm={() => viewModel.reserveSlot(offer)}
      onClose={closeSheet}>
      <ReservationSummary reservation={offer} detail={viewModel.calendar?.clubName ?? ''} />
      {offer.isCancellable ? (
        <Text variant="caption" color="textMuted">
          {t('reservations.reserve.cancellable')}
        </Text>
      ) : (
        <Banner icon="time" message={t('reservations.reserve.notCancellable')} />
      )}
    </ConfirmSheet>
  );
}
