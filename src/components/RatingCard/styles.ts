import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  card: {gap: 0},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
}));
