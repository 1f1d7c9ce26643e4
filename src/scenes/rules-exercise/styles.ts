import {createStylesHook, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  figure: {overflow: 'hidden', borderRadius: radius.md, borderWidth: 1, borderColor: colors.border},
  endNumber: {paddingRight: spacing.sm},
  result: {alignItems: 'center', justifyContent: 'center'},
  outcomes: {flexDirection: 'row', gap: spacing.xs},
  question: {gap: spacing.sm},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexGrow: 1,
    minHeight: sizes.scoreKey,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  feedback: {gap: spacing.sm, padding: spacing.lg, borderRadius: radius.md},
  feedbackTitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  shrinking: {flexShrink: 1},
}));
