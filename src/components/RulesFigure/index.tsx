import type {ComponentType} from 'react';
import {Deferred} from 'components/Deferred';
import type {FigureName} from 'data/rules/types';
import {Diagram} from './Diagram';
import {END_DRAWING_HEIGHT} from './EndDrawing';
import {CarreauDrawing, TrajectoriesDrawing} from './practiceDrawings';
import {CountingDrawing, MeasuringDrawing, TieDrawing} from './scoringDrawings';
import {EquipmentDrawing, FormatsDrawing, LaneDrawing, ThrowDrawing} from './setupDrawings';
import {BoundaryDrawing, StanceDrawing, TurnDrawing} from './throwingDrawings';

const FIGURES: Record<FigureName, {Drawing: ComponentType; height: number}> = {
  throw: {Drawing: ThrowDrawing, height: 204},
  formats: {Drawing: FormatsDrawing, height: 228},
  equipment: {Drawing: EquipmentDrawing, height: 212},
  lane: {Drawing: LaneDrawing, height: 204},
  stance: {Drawing: StanceDrawing, height: 188},
  turn: {Drawing: TurnDrawing, height: 206},
  boundary: {Drawing: BoundaryDrawing, height: 232},
  measuring: {Drawing: MeasuringDrawing, height: 164},
  tie: {Drawing: TieDrawing, height: END_DRAWING_HEIGHT},
  counting: {Drawing: CountingDrawing, height: END_DRAWING_HEIGHT},
  trajectories: {Drawing: TrajectoriesDrawing, height: 198},
  carreau: {Drawing: CarreauDrawing, height: 170},
};

export function RulesFigure({name, description}: {name: FigureName; description: string}) {
  const {Drawing, height} = FIGURES[name];
  return (
    <Diagram height={height} description={description}>
      <Deferred>
        <Drawing />
      </Deferred>
    </Diagram>
  );
}
