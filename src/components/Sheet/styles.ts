import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  fill: {flex: 1},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handleArea: {height: 28, alignItems: 'center', paddingTop: spacing.sm},
  handle: {width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.border},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
}));
