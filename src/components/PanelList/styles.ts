import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.md, paddingTop: spacing.md},
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md},
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
}));
