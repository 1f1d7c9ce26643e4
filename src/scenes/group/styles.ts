import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  member: {flexDirection: 'row', alignItems: 'center'},
  memberProfile: {flex: 1},
  removeButton: {marginRight: spacing.xs},
}));
