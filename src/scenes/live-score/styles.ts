import {createStylesHook, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  content: {paddingBottom: 0},
  compactContent: {gap: 6, paddingTop: 0},
  teams: {flexDirection: 'row', gap: spacing.md},
  panel: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  compactPanel: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
  hidden: {display: 'none'},
  panelTitle: {flexDirection: 'row', alignItems: 'center', gap: 6},
  members: {flexGrow: 1},
  // Two digits are wider than the panel's padded content at 360 points.
  largeScore: {marginHorizontal: -spacing.md},
  mediumScore: {fontSize: 88, lineHeight: 100},
  smallScore: {fontSize: 56, lineHeight: 62},
  progress: {flexDirection: 'row', alignSelf: 'stretch', gap: 2},
  segment: {flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border},
  keypad: {flex: 1, justifyContent: 'flex-end', gap: spacing.xs},
  keys: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  key: {
    flexBasis: '40%',
    flexGrow: 1,
    height: sizes.scoreKey,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  winningMark: {position: 'absolute', top: 6, right: spacing.sm},
  storedScore: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    rowGap: 0,
  },
}));
