import type {UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useToast} from 'components/Toast';
import {hasErrorCode, type Schemas} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import type {AffectedReservations} from 'data/queries/clubs';
import {useTranslation} from 'i18n';

type Decision = Schemas['ReservationDecision'];

export interface ScheduleChangeState {
  isSaving: boolean;
  errorMessage: string | undefined;
  /** Set while the server waits for the board to keep or cancel these reservations. */
  affected: AffectedReservations | undefined;
  sendDecision(decision: Decision): void;
  dismissConflict(): void;
}

/** Saves a change, and sends it again with the board's decision when it affects reservations. */
export function useScheduleChange<Input extends {decision?: Decision}>(
  mutation: UseMutationResult<Schemas['Club'], Error, Input>,
  onSaved?: () => void,
): ScheduleChangeState & {save(input: Input): void} {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [conflict, setConflict] = useState<{input: Input; affected: AffectedReservations}>();

  function save(input: Input) {
    mutation.mutate(input, {
      onSuccess() {
        setConflict(undefined);
        showToast(t('club.saved'));
        onSaved?.();
      },
      onError(error) {
        if (hasErrorCode(error, 'reservations_affected')) {
          setConflict({
            input,
            affected: error.problem as typeof error.problem & AffectedReservations,
          });
        }
      },
    });
  }

  const {error} = mutation;
  return {
    save,
    isSaving: mutation.isPending,
    errorMessage:
      error && !hasErrorCode(error, 'reservations_affected') ? getErrorMessage(error) : undefined,
    affected: conflict?.affected,
    sendDecision: decision => conflict && save({...conflict.input, decision}),
    dismissConflict: () => setConflict(undefined),
  };
}
