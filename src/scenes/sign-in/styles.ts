import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  content: {paddingHorizontal: spacing.xl},
  illustration: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.lg,
  },
  introduction: {gap: spacing.xs, marginBottom: spacing.md},
  rulesLink: {flexGrow: 2, justifyContent: 'flex-end'},
}));
