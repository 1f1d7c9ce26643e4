import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  message: {gap: spacing.xs},
  messageInput: {minHeight: 96},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  optionalRow: {flexDirection: 'row', alignItems: 'center'},
  optionalValue: {flex: 1},
  clearButton: {marginRight: spacing.xs},
}));
