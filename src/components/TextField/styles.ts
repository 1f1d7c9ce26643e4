import {createStylesHook, fonts, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  container: {gap: 6},
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  focused: {borderColor: colors.text},
  invalid: {borderColor: colors.primaryText},
}));
