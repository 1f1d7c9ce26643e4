import {createStylesHook, fonts, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  field: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: {width: sizes.touchTarget, alignItems: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
}));
