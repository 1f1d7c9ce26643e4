import {createStylesHook, fonts, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.black,
  },
  instruction: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.scrim,
  },
  frame: {flexGrow: 1, width: '80%', minHeight: 110, maxHeight: 260},
  alternatives: {gap: spacing.sm},
  horizontal: {flexDirection: 'row'},
  equalWidth: {flex: 1, paddingHorizontal: spacing.sm},
  codeInput: {fontFamily: fonts.extraBold, fontSize: 22, letterSpacing: 1},
}));
