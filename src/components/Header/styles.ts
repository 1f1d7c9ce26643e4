import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  tabHeader: {paddingLeft: spacing.lg, paddingRight: spacing.md},
  title: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center'},
}));
