import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  ranking: {gap: spacing.sm},
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  ownRow: {backgroundColor: colors.primaryContainer},
  rank: {minWidth: 22},
  texts: {flex: 1},
  nameLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  name: {flexShrink: 1},
}));
