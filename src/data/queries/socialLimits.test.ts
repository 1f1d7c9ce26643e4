import openApi from '../../../server/openapi.json';
import {PLAYER_QUERY_LIMITS} from './friends';
import {GROUP_NAME_LIMITS} from './groups';
import {BUZZ_LIMITS} from './inbox';

const {NewBuzz, NewGroup, BuzzAllowance} = openApi.components.schemas;

test("the Buzz limits are the server's", () => {
  expect(NewBuzz.properties).toMatchObject({
    message: BUZZ_LIMITS.message,
    recipientIds: {maxItems: BUZZ_LIMITS.maxRecipientCount},
    proposedAt: {'x-max-days-ahead': BUZZ_LIMITS.maxDaysAhead},
  });
  expect(BuzzAllowance.properties.remainingCount.maximum).toBe(BUZZ_LIMITS.maxDailyCount);
});

test("the group name limits are the server's", () => {
  expect(NewGroup.properties.name).toMatchObject(GROUP_NAME_LIMITS);
});

test("the player search limits are the server's", () => {
  expect(openApi.paths['/players'].get.parameters).toMatchObject([{schema: PLAYER_QUERY_LIMITS}]);
});
