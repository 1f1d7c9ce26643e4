import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  dayEditor: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  growing: {flex: 1, paddingHorizontal: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
}));
