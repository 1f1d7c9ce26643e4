import {createStylesHook, fonts, radius, sizes, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  banner: {flexDirection: 'row', alignItems: 'center', borderRadius: radius.sm},
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  growing: {flex: 1},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.md,
  },
  inlineAction: {maxWidth: '36%'},
  actionLabel: {fontFamily: fonts.black, textDecorationLine: 'underline'},
}));
