import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  content: {paddingHorizontal: spacing.xl, paddingTop: spacing.md},
  illustration: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
  },
  introduction: {gap: spacing.xs, marginBottom: spacing.md},
  rulesLink: {flexGrow: 2, justifyContent: 'flex-end'},
}));
