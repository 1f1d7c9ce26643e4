import {createStylesHook, fonts, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  searchBar: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  featured: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  featuredTexts: {flex: 1},
  empty: {gap: spacing.md, paddingTop: spacing.lg},
  result: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  match: {
    fontFamily: fonts.black,
    color: colors.highlightText,
    backgroundColor: colors.highlightContainer,
  },
}));
