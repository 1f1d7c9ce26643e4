import {useState} from 'react';
import {useToast} from 'components/Toast';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useActiveCheckIn, useCheckIn, useCheckOut} from 'data/queries/checkIns';
import type {LocationSummary} from 'data/queries/locations';
import {useExactPosition} from 'data/queries/position';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

export interface CheckInAttempt {
  location: LocationSummary;
  /** The name of the location whose check-in this one replaces. */
  replacedName?: string;
}

export type CheckInFlow = ReturnType<typeof useCheckInFlow>;

/** Checking in and out. Render a `CheckInSheet` with the result. */
export function useCheckInFlow() {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const activeCheckIn = useActiveCheckIn();
  const position = useExactPosition();
  const checkIn = useCheckIn();
  const checkOut = useCheckOut();
  const [attempt, setAttempt] = useState<CheckInAttempt>();

  return {
    activeCheckIn,
    attempt,
    positionProblem: position.problem,
    createdCheckIn: checkIn.data,
    error: checkIn.error,
    async start(location: LocationSummary) {
      checkIn.reset();
      setAttempt({location, replacedName: activeCheckIn?.location.name});
      const fix = await position.requestFix();
      if (fix) {
        checkIn.mutate(
          {locationId: location.id, fix},
          {onSettled: result => haptics.trigger(result ? 'success' : 'error')},
        );
      }
    },
    close() {
      position.dismiss();
      setAttempt(undefined);
    },
    isCheckingOut: checkOut.isPending,
    checkOut: () =>
      checkOut.mutate(undefined, {
        onSuccess: () => showToast(t('location.checkIn.checkedOut')),
        onError: error => showToast(getErrorMessage(error), 'error'),
      }),
  };
}
