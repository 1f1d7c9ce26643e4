import {createStylesHook, radius} from 'theme';

export const useStyles = createStylesHook(colors => ({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
  stack: {flexDirection: 'row'},
  ring: {borderWidth: 2, borderColor: colors.surface, borderRadius: radius.pill},
  overlapping: {marginLeft: -8},
}));
