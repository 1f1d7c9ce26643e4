import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  content: {paddingHorizontal: spacing.xl},
  field: {gap: spacing.md, marginTop: spacing.md},
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: {borderWidth: 2, borderColor: colors.text},
  invalidCell: {borderColor: colors.primaryText},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent},
}));
