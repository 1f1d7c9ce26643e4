import {createStylesHook, fonts, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  ruling: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.sm,
    backgroundColor: colors.successContainer,
  },
  text: {fontFamily: fonts.bold, lineHeight: 24},
}));
