import type {Schemas} from 'data/api';

export interface SlotSelection {
  courtId: string;
  start: string;
}

export type SlotOffer = Schemas['Slot'] & {
  date: string;
  courtId: string;
  courtLabel: string;
};

/** The slot at `start` on `courtId`, or on the first court where it is free. Undefined when it is not free. */
export function findOffer(
  {date, slots, courts}: Schemas['Availability'],
  {start, courtId}: {start: string; courtId?: string},
): SlotOffer | undefined {
  const slotIndex = slots.findIndex(slot => slot.start === start);
  const slot = slots[slotIndex];
  const court = courts
    .filter(({isBlocked, takenSlotIndexes}) => !isBlocked && !takenSlotIndexes.includes(slotIndex))
    .find(({id}) => courtId === undefined || id === courtId);
  return slot && court && {...slot, date, courtId: court.id, courtLabel: court.label};
}
