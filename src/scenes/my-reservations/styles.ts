import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  card: {marginBottom: spacing.md},
  cancellation: {alignItems: 'flex-start', gap: spacing.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
}));
