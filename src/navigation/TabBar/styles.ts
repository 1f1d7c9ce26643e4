import {createStylesHook, radius} from 'theme';

export const useStyles = createStylesHook(colors => ({
  container: {backgroundColor: colors.surface},
  bar: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border},
  tab: {flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'flex-end', gap: 2},
  playButton: {
    width: 56,
    height: 56,
    marginTop: -22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.primaryGlow}`,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
