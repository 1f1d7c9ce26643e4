import {createStylesHook, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  subtitle: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  list: {paddingHorizontal: spacing.lg},
  skeleton: {flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg},
  message: {flexGrow: 1, paddingHorizontal: spacing.lg},
  court: {marginBottom: spacing.md, paddingTop: 14},
  courtHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '33.3%', padding: spacing.xs},
  wideCell: {width: '50%'},
  slot: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.sm,
  },
  free: {backgroundColor: colors.surfaceVariant},
  taken: {backgroundColor: colors.transparent},
  own: {backgroundColor: colors.successContainer},
  selected: {backgroundColor: colors.primary},
  takenText: {textDecorationLine: 'line-through'},
}));
