import {createStylesHook, radius, spacing} from 'theme';

export const useStyles = createStylesHook(colors => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  tile: {
    width: '48.4%',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: {width: '100%'},
  lobbyTile: {borderColor: colors.successText, backgroundColor: colors.successContainer},
  lane: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceVariant,
  },
  lobbyLane: {backgroundColor: colors.surface},
}));
