import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  introduction: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md},
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  progress: {flexDirection: 'row', gap: spacing.xs},
  progressStep: {flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border},
}));
