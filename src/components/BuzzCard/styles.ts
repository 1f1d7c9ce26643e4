import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  summary: {gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryText,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  buttonRow: {flexDirection: 'row', gap: spacing.sm},
  buttonColumn: {gap: spacing.sm},
}));
