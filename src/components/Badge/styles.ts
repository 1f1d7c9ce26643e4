import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
  },
  label: {flexShrink: 1},
}));
