import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  panel: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  clipped: {overflow: 'hidden'},
  divider: {height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border},
}));
