import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  identity: {alignItems: 'flex-start', gap: spacing.sm, paddingBottom: spacing.xs},
  name: {alignSelf: 'stretch'},
  figures: {flexDirection: 'row', gap: spacing.md, marginTop: -spacing.sm},
  figure: {flex: 1},
  nextRow: {minHeight: 0, paddingHorizontal: 0, paddingVertical: 0},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
}));
