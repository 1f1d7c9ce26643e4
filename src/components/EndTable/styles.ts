import {createStylesHook, radius, spacing, typography} from 'theme';

const CELL_SIZE = 30;
const CELL_GAP = 2;
const INDEX_HEIGHT = typography.micro.lineHeight;

export const useStyles = createStylesHook(colors => ({
  table: {flexDirection: 'row', gap: 0, padding: spacing.sm},
  teams: {justifyContent: 'flex-end', gap: CELL_GAP, paddingTop: INDEX_HEIGHT + CELL_GAP},
  team: {width: 22, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center'},
  fill: {flexGrow: 1},
  columns: {flexDirection: 'row', justifyContent: 'space-around'},
  column: {minWidth: CELL_SIZE + 1, alignItems: 'center', gap: CELL_GAP},
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  pending: {borderWidth: 1.5, borderStyle: 'dashed'},
  dot: {width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.textMuted},
}));
