import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  group: {gap: spacing.md},
  block: {backgroundColor: colors.surfaceVariant},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs},
  lines: {flex: 1, gap: spacing.sm},
}));
