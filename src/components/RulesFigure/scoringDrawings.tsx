import {G, Rect} from 'react-native-svg';
import {Jack} from 'components/Boule';
import {darkColors, useTheme} from 'theme';
import {EndDrawing} from './EndDrawing';
import {createBoules, type EndLayout} from './endLayout';
import {Label, Stroke, TeamBoule, Verdict} from './shapes';

const UNITS_PER_CM = 5;
const JACK_RADIUS = 8;

const COUNTED_END: EndLayout = {
  boules: [
    ...createBoules('A', [6, 215], [8, 42], [28, 155]),
    ...createBoules('B', [21, -30], [31, 25], [29, 208]),
  ],
};
const TIED_END: EndLayout = {
  boules: [...createBoules('A', [15, 200], [29, 28]), ...createBoules('B', [15, -35], [27, 150])],
};

/** A tape, yellow in both themes, that starts at the edge of a jack at the origin. */
function Tape({lengthCm, angle}: {lengthCm: number; angle: number}) {
  const {colors} = useTheme();
  const ticks = Array.from(
    {length: lengthCm + 1},
    (_, index) => `M${index * UNITS_PER_CM} -6v${index % 5 === 0 ? 8 : 4}`,
  );
  return (
    <G transform={`rotate(${angle}) translate(${JACK_RADIUS} 0)`}>
      <Rect
        y={-6}
        width={lengthCm * UNITS_PER_CM}
        height={12}
        fill={darkColors.highlightText}
        stroke={colors.highlightText}
      />
      <Stroke path={ticks.join('')} color="black" width={1} />
    </G>
  );
}

export function MeasuringDrawing() {
  return (
    <G transform="translate(164 126)">
      <Tape lengthCm={21} angle={205} />
      <Tape lengthCm={24} angle={-30} />
      <Jack x={0} y={0} radius={JACK_RADIUS} />
      <TeamBoule x={-120.5} y={-56} team="A" radius={20} />
      <TeamBoule x={128} y={-74} team="B" radius={20} />
      <Verdict x={-120} y={-94} isValid />
      <Label x={-72} y={4} size={18} color="primaryText">
        21 cm
      </Label>
      <Label x={84} y={-6} size={18} color="secondaryText">
        24 cm
      </Label>
    </G>
  );
}

export function CountingDrawing() {
  return <EndDrawing layout={COUNTED_END} isScored />;
}

export function TieDrawing() {
  return (
    <>
      <Stroke path="M170 120l-62 -22.5M170 120l54 -38" width={2} />
      <EndDrawing layout={TIED_END} isScored />
      <Label x={170} y={152} size={14}>
        15 cm = 15 cm
      </Label>
    </>
  );
}
