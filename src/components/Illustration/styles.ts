import {createStylesHook, radius} from 'theme';

export const useStyles = createStylesHook(colors => ({
  iconBadge: {
    position: 'absolute',
    top: '6%',
    right: '8%',
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
