import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  content: {paddingTop: 0},
  result: {alignItems: 'center'},
  score: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  numeral: {fontSize: 84, lineHeight: 96},
  dash: {width: 36, height: 9, borderRadius: radius.pill, backgroundColor: colors.textMuted},
  rating: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));
