import {createStylesHook, radius, spacing} from 'theme';

export const DAY_GAP = 6;

export const useStyles = createStylesHook(colors => ({
  strip: {
    flexDirection: 'row',
    gap: DAY_GAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  day: {
    alignItems: 'center',
    paddingVertical: 9,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  closed: {borderStyle: 'dashed', backgroundColor: colors.transparent},
  selected: {borderColor: colors.text, backgroundColor: colors.text},
}));
