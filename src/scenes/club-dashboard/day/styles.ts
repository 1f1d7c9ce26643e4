import {createStylesHook, spacing} from 'theme';

export const AXIS_WIDTH = 60;

export const useStyles = createStylesHook(colors => ({
  subtitle: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  padded: {flex: 1, paddingHorizontal: spacing.lg},
  layoutSelector: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  grid: {flexDirection: 'row'},
  axis: {width: AXIS_WIDTH, paddingLeft: spacing.lg},
  columns: {flex: 1},
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  columnHeader: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  track: {borderLeftWidth: 1, borderColor: colors.border},
  unavailableTrack: {backgroundColor: colors.background},
  frame: {position: 'absolute', left: 0, right: 0, padding: 3},
  reservation: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: spacing.sm,
    borderLeftWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  ended: {borderColor: colors.textMuted, backgroundColor: colors.surfaceVariant},
}));
