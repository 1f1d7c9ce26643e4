import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  identity: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm},
  emblem: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
  text: {alignSelf: 'stretch'},
  member: {flexDirection: 'row', alignItems: 'center'},
  memberProfile: {flex: 1},
  removeButton: {marginRight: spacing.xs},
}));
