import {createStylesHook, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.text, backgroundColor: colors.text},
  label: {flexShrink: 1},
}));
