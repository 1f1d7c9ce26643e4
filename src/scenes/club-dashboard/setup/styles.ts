import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  progress: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs},
  segment: {flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border},
  reached: {backgroundColor: colors.primary},
}));
