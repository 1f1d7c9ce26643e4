import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  fixedContent: {flex: 1},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
}));
