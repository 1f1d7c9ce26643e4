import {createStylesHook, fonts, radius} from 'theme';

export const useStyles = createStylesHook(colors => ({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
  initials: {fontFamily: fonts.extraBold, color: colors.onFill, includeFontPadding: false},
  stack: {flexDirection: 'row'},
  ring: {borderWidth: 2, borderColor: colors.surface, borderRadius: radius.pill},
  overlapping: {marginLeft: -8},
}));
