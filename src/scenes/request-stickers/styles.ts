import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  stackedFields: {gap: spacing.md},
  adjacentFields: {flexDirection: 'row', gap: spacing.md},
  adjacentField: {flex: 1},
}));
