import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  content: {paddingHorizontal: spacing.xl, paddingTop: spacing.xxl},
}));
