import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: {flexShrink: 1},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  value: {minWidth: 32},
}));
