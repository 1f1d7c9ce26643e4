import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  identity: {alignItems: 'center', gap: spacing.sm, marginVertical: spacing.lg},
  text: {alignSelf: 'stretch'},
}));
