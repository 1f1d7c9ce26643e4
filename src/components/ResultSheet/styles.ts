import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  illustration: {alignItems: 'center'},
  texts: {gap: spacing.xs},
  outerRing: {padding: 10, borderRadius: radius.pill, borderWidth: 1, borderStyle: 'dashed'},
  innerRing: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
