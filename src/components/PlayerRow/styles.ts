import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  profile: {flex: 1},
  profileBesideActions: {flex: 1, paddingRight: spacing.sm},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md},
  acceptButton: {backgroundColor: colors.successContainer},
  stackedActions: {paddingLeft: spacing.lg, paddingBottom: spacing.md},
}));
