import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  container: {alignItems: 'center', gap: 6},
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  fullSize: {paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: 56},
  text: {width: '100%', maxWidth: 340},
  padded: {paddingTop: spacing.sm},
  action: {width: '100%', marginTop: spacing.md},
  narrowAction: {maxWidth: 280},
}));
