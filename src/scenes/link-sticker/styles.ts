import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  question: {alignItems: 'flex-start', gap: spacing.sm},
  result: {alignItems: 'center', justifyContent: 'center'},
  resultBadge: {maxWidth: '100%'},
}));
