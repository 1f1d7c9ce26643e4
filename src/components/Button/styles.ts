import {createStylesHook, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  primary: {backgroundColor: colors.primary, boxShadow: `0 6px 20px ${colors.primaryGlow}`},
  secondary: {backgroundColor: colors.surfaceVariant},
  danger: {backgroundColor: colors.primaryContainer},
  text: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
  compact: {minHeight: sizes.touchTarget},
  reversed: {flexDirection: 'row-reverse'},
  label: {flexShrink: 1},
}));
