import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  identity: {alignItems: 'center', gap: spacing.sm, marginVertical: spacing.lg},
  ratingCard: {gap: 0},
  rating: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
  text: {alignSelf: 'stretch'},
}));
