import {createStylesHook, radius, sizes} from 'theme';

export const useStyles = createStylesHook(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: {backgroundColor: colors.surfaceVariant},
  floating: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border},
  disabled: {opacity: 0.4},
}));
