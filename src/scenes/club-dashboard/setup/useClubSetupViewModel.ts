import {usePreventRemove} from '@react-navigation/native';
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
  // The header's button, Android's back button and the iOS swipe all return to the previous step.
  usePreventRemove(stepIndex > 0 && !change.isSaving, () => setStepIndex(stepIndex - 1));
  return {
    change,
    step,
    stepIndex,
    hours,
    setHours,
    isDiscardGuardActive: stepIndex === 0 && draft !== undefined,
    canContinue: step !== 'hours' || !hasProblem(hours),
    goForward: () => setStepIndex(stepIndex + 1),
    finishSetup: (usesReservations: boolean) =>
      change.save({...hours, usesReservations, needsSetup: false}),
  };
}
