import {createStylesHook, radius, spacing} from 'theme';

export const CHART_HEIGHT = 160;
const CHART_AXIS_WIDTH = 44;

export const useStyles = createStylesHook(colors => ({
  growing: {flex: 1},
  horizontal: {flexDirection: 'row'},
  stacked: {flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs},
  segments: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},

  filterChips: {gap: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg},
  list: {paddingHorizontal: spacing.lg},
  listFooter: {paddingTop: spacing.sm},
  placeholder: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  game: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  gameHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  teamLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},

  chart: {height: CHART_HEIGHT},
  chartDates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: CHART_AXIS_WIDTH,
    paddingRight: spacing.md,
  },
  totals: {gap: spacing.sm},
  total: {alignItems: 'center', gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md},
}));
