import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  container: {gap: 6},
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.sm + spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  wrapping: {flexWrap: 'wrap'},
  segment: {
    flexGrow: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  equalWidth: {flexBasis: 0},
  selected: {borderColor: colors.border, backgroundColor: colors.surface},
  segmentLabel: {fontSize: 15},
}));
