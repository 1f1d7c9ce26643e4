import {addBusinessDays} from 'date-fns/addBusinessDays';
import {format} from 'date-fns/format';
import {inLocalTime} from '../../clock.ts';

const DELIVERY_WORKING_DAYS = 5;

export function formatLocalDate(time: Date): string {
  return format(time, 'yyyy-MM-dd', {in: inLocalTime});
}

/** Returns the date, as yyyy-MM-dd, five working days after `requestedAt`. */
export function calculateDeliveryDate(requestedAt: Date): string {
  return formatLocalDate(addBusinessDays(requestedAt, DELIVERY_WORKING_DAYS, {in: inLocalTime}));
}
