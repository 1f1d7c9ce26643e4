import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  field: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
}));
