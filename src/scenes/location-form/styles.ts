import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  fill: {flex: 1},
  fieldRow: {flexDirection: 'row', gap: spacing.md},
  fieldColumn: {gap: spacing.md},
  postcode: {width: 124},
  pinContent: {paddingBottom: spacing.xs},
  mapFrame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  tallMapFrame: {minHeight: 280},
  positionButton: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
}));
