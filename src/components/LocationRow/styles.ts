import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  facts: {alignItems: 'flex-end', gap: 2},
  wrappedFacts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
