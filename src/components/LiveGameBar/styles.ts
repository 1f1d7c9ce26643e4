import {createStylesHook, spacing} from 'theme';

const PLAY_BUTTON_GAP = 64;

export const useStyles = createStylesHook(colors => ({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PLAY_BUTTON_GAP,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  end: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
}));
