import {createStylesHook, fonts, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => {
  const panel = {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  const disc = {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill} as const;
  return {
    hidden: {opacity: 0},
    article: {gap: spacing.md, marginTop: spacing.md},
    cards: {...panel, gap: 10, padding: spacing.lg},
    marked: {borderColor: colors.highlightText},
    nextButton: {marginTop: spacing.lg},
    figure: {...panel, overflow: 'hidden'},
    caption: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
    legendRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    legendNumber: {...disc, width: 22, height: 22, backgroundColor: colors.text},
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
    rowText: {flex: 1},
    stepNumber: {
      ...disc,
      minWidth: 28,
      minHeight: 28,
      paddingHorizontal: 6,
      backgroundColor: colors.primaryContainer,
    },
    bullet: {fontFamily: fonts.black, paddingLeft: spacing.xs},
    facts: {...panel, paddingHorizontal: spacing.lg},
    fact: {paddingVertical: spacing.md},
    factRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    factDivider: {borderTopWidth: 1, borderTopColor: colors.border},
    factValue: {minWidth: 88},
  };
});
