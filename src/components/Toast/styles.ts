import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: {flex: 1},
}));
