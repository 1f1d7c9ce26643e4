import {components} from '../../../server/openapi.json';
import {
  BLOCK_REASON_LIMITS,
  BOARD_ROLE_LIMITS,
  CANCELLATION_REASON_LIMITS,
  CLUB_NAME_LIMITS,
  COURT_LABEL_LIMITS,
  MAX_RANGES_PER_DAY,
  SLOT_MINUTES_LIMITS,
} from './clubs';

const {NewAccessRequest, NewClubCourt, NewBlockedDates, BoardCancellation, ClubUpdate} =
  components.schemas;

test.each([
  ['club name', CLUB_NAME_LIMITS, NewAccessRequest.properties.clubName],
  ['board role', BOARD_ROLE_LIMITS, NewAccessRequest.properties.role],
  ['court label', COURT_LABEL_LIMITS, NewClubCourt.properties.label],
  ['cancellation reason', CANCELLATION_REASON_LIMITS, BoardCancellation.properties.reason],
  ['block reason', BLOCK_REASON_LIMITS, NewBlockedDates.properties.reason],
  ['slot length', SLOT_MINUTES_LIMITS, ClubUpdate.properties.slotMinutes],
  ['opening hours', {maxItems: 7 * MAX_RANGES_PER_DAY}, ClubUpdate.properties.openingSlots],
])("the %s limits equal the server's", (_name, limits, property) => {
  expect(property).toMatchObject(limits);
});
