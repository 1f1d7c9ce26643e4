import {useServices} from 'services';

const LARGE_FONT_SCALE = 1.35;

/** True when the phone's text size calls for a column in place of a row. */
export function useIsLargeText(): boolean {
  return useServices().useFontScale() >= LARGE_FONT_SCALE;
}
