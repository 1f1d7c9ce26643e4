import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  tile: {
    width: 64,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.primaryContainer,
  },
  mutedTile: {backgroundColor: colors.surfaceVariant},
  dayOfMonth: {marginVertical: -2},
  texts: {flex: 1},
}));
