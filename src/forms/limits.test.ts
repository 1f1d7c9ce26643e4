import openApi from '../../server/openapi.json';
import {countCharacters, DISPLAY_NAME_LIMITS} from './fields';
import {LOCATION_LIMITS, REPORT_COMMENT_LIMITS} from './locationLimits';

const {UserUpdate, LocationInput, ReportInput} = openApi.components.schemas;

test("the display name's limits are the API's", () => {
  expect(UserUpdate.properties.displayName).toMatchObject(DISPLAY_NAME_LIMITS);
});

test("a location's limits are the API's", () => {
  expect(LocationInput.properties).toMatchObject(LOCATION_LIMITS);
});

test("a report's limits are the API's", () => {
  expect(ReportInput.properties.comment).toMatchObject(REPORT_COMMENT_LIMITS);
});

test('an accent typed as two code points and an emoji each count as one character', () => {
  expect(countCharacters(' e\u0301🎯 ')).toBe(2);
});
