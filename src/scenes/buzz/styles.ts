import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  controls: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  list: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  item: {paddingBottom: spacing.md},
  noticeIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.highlightContainer,
  },
}));
