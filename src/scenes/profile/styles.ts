import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  identity: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm},
  text: {alignSelf: 'stretch'},
}));
