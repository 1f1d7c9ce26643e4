import {createStylesHook, radius} from 'theme';

export const useStyles = createStylesHook(colors => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: {alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary},
  thumb: {
    width: 18,
    height: 18,
    marginHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: {width: 24, height: 24, marginHorizontal: 0, backgroundColor: colors.onFill},
  disabled: {opacity: 0.5},
}));
