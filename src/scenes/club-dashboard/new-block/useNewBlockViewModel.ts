import Joi from 'joi';
import type {Schemas} from 'data/api';
import {BLOCK_REASON_LIMITS, useCreateBlockedDates} from 'data/queries/clubs';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useStackNavigation} from 'navigation/hooks';
import {useScheduleChange} from '../useScheduleChange';

const schema = Joi.object({
  courtIds: Joi.array().min(1).allow(null),
  reason: createTextField(BLOCK_REASON_LIMITS),
});

export function useNewBlockViewModel(club: Schemas['Club']) {
  const navigation = useStackNavigation();
  const change = useScheduleChange(useCreateBlockedDates(club.id), navigation.goBack);
  const form = useForm({
    initialValues: {
      firstDate: club.today,
      lastDate: club.today,
      courtIds: null as string[] | null,
      reason: '',
    },
    schema,
    onSubmit: async values => change.save(values),
  });
  const {firstDate, lastDate, courtIds} = form.values;
  return {
    form,
    change,
    /** A one-day block moves as a whole, and a longer one never ends before it starts. */
    setDate(field: 'firstDate' | 'lastDate', date: string) {
      const movesLastDate = field === 'lastDate' || firstDate === lastDate || date > lastDate;
      form.setValues({[field]: date, ...(movesLastDate && {lastDate: date})});
    },
    toggleCourt(courtId: string) {
      const otherIds = courtIds?.filter(id => id !== courtId) ?? [];
      form.setValues({courtIds: courtIds?.includes(courtId) ? otherIds : [...otherIds, courtId]});
    },
  };
}
