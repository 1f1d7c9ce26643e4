import {createStylesHook, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  withoutAction: {marginTop: spacing.xs},
  text: {flexShrink: 1},
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
}));
