import {useState} from 'react';
import type {Schemas} from 'data/api';
import {useUpdateClub} from 'data/queries/clubs';
import {useStackNavigation} from 'navigation/hooks';
import {hasProblem, type WeeklyHours} from '../hours/weeklyHours';
import {useScheduleChange} from '../useScheduleChange';

export const STEPS = ['courts', 'hours', 'review'] as const;

export function useClubSetupViewModel({id, openingSlots, slotMinutes}: Schemas['Club']) {
  const navigation = useStackNavigation();
  const change = useScheduleChange(useUpdateClub(id), navigation.goBack);
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setHours] = useState<WeeklyHours>();
  const hours = draft ?? {openingSlots, slotMinutes};
  const step = STEPS[stepIndex] ?? 'review';
  return {
    change,
    step,
    stepIndex,
    hours,
    setHours,
    isDirty: draft !== undefined,
    canContinue: step !== 'hours' || !hasProblem(hours),
    goForward: () => setStepIndex(stepIndex + 1),
    goBack: () => (stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1)),
    finish: (usesReservations: boolean) =>
      change.save({...hours, usesReservations, needsSetup: false}),
  };
}
