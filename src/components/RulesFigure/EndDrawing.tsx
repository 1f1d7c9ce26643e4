import {Circle, G} from 'react-native-svg';
import {Jack} from 'components/Boule';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {DIAGRAM_WIDTH} from './Diagram';
import {
  BOULE_RADIUS_CM,
  calculateEndScore,
  calculateOffset,
  type EndLayout,
  isDeadBoule,
  JACK_RADIUS_CM,
} from './endLayout';
import {Boundary, Label, TEAM_COLORS, TeamBoule, Verdict} from './shapes';

export const END_DRAWING_HEIGHT = 240;
export const UNITS_PER_CM = 4;
const CENTER = {x: DIAGRAM_WIDTH / 2, y: END_DRAWING_HEIGHT / 2};
const GUIDE_DISTANCES_CM = [5, 10, 15, 20, 25, 30, 35, 40];

function createRingProps(distanceCm: number) {
  return {cx: CENTER.x, cy: CENTER.y, r: (JACK_RADIUS_CM + distanceCm) * UNITS_PER_CM};
}

/** An end to scale. With `isScored` it marks the boules that count; without, it draws guide rings. */
export function EndDrawing({layout, isScored}: {layout: EndLayout; isScored: boolean}) {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {team, scoringBoules, thresholdCm} = calculateEndScore(layout);
  const ringColor = colors[team ? TEAM_COLORS[team].text : 'highlightText'];
  return (
    <>
      {layout.boundaryCm !== undefined && (
        <Boundary x={CENTER.x + layout.boundaryCm * UNITS_PER_CM} label={t('rules.figures.out')} />
      )}
      {isScored ? (
        <Circle
          {...createRingProps(thresholdCm)}
          fill={ringColor}
          fillOpacity={0.13}
          stroke={ringColor}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
      ) : (
        <G fill="none" stroke={colors.highlightText} strokeOpacity={0.3}>
          {GUIDE_DISTANCES_CM.map(distanceCm => (
            <Circle key={distanceCm} {...createRingProps(distanceCm)} />
          ))}
        </G>
      )}
      <Jack {...CENTER} radius={JACK_RADIUS_CM * UNITS_PER_CM} />
      {layout.boules.map((boule, index) => {
        const offset = calculateOffset(boule);
        const x = CENTER.x + offset.x * UNITS_PER_CM;
        const y = CENTER.y + offset.y * UNITS_PER_CM;
        return (
          <G key={index}>
            <TeamBoule x={x} y={y} team={boule.team} radius={BOULE_RADIUS_CM * UNITS_PER_CM} />
            {isScored && scoringBoules.includes(boule) && (
              <Label x={x} y={y - 25} size={16}>
                +1
              </Label>
            )}
            {isScored && isDeadBoule(boule, layout) && (
              <Verdict x={x + 14} y={y - 16} isValid={false} />
            )}
          </G>
        );
      })}
    </>
  );
}
