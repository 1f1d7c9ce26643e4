import {Circle, G} from 'react-native-svg';
import {Boule, Jack} from 'components/Boule';
import {useTheme} from 'theme';
import {Ground, Marker, Player, Shadow, Stroke, TeamBoule} from './shapes';

const TRAJECTORIES = [
  {
    path: 'M64 118Q100 112 124 178',
    landingX: 124,
    color: 'successText',
    dashPattern: '1 6',
    marker: {x: 103, y: 140},
  },
  {
    path: 'M64 118Q140 30 200 178',
    landingX: 200,
    color: 'secondaryText',
    dashPattern: '8 7',
    marker: {x: 146, y: 96},
  },
  {
    path: 'M64 118Q190 -104 272 178',
    landingX: 272,
    color: 'primaryText',
    dashPattern: undefined,
    marker: {x: 173, y: 21},
  },
] as const;

export function TrajectoriesDrawing() {
  const {colors} = useTheme();
  return (
    <>
      <Ground y={164} />
      <Player x={34} y={180} scale={0.63} />
      <Stroke path="M124 178H286" opacity={0.6} />
      {TRAJECTORIES.map(({path, landingX, color, dashPattern, marker}, index) => (
        <G key={path}>
          <Stroke path={path} color={color} width={2.5} dashPattern={dashPattern} />
          <Circle cx={landingX} cy={178} r={4.5} fill={colors[color]} />
          <Marker {...marker} number={index + 1} />
        </G>
      ))}
      <Shadow x={299} y={180} radius={11} />
      <Boule x={297} y={169} radius={11} />
      <Jack x={319} y={175} radius={5} />
    </>
  );
}

export function CarreauDrawing() {
  return (
    <>
      <Ground y={122} />
      <Stroke path="M14 26Q84 12 128 90" width={2} dashPattern="1 7" />
      <G opacity={0.35}>
        <Boule x={72} y={34} radius={17} />
      </G>
      <Jack x={96} y={146} radius={8} />
      <Shadow x={149} y={140} radius={24} />
      <TeamBoule x={146} y={116} team="A" radius={24} />
      <Stroke path="M166 84l6 -12M178 94l12 -7M151 80v-12" width={2.5} />
      <Stroke
        path="M196 116l48 -12M210 126l36 -9M212 98l30 -7"
        color="secondaryText"
        width={2.5}
        opacity={0.7}
      />
      <Shadow x={286} y={140} radius={18} />
      <TeamBoule x={282} y={94} team="B" radius={24} />
    </>
  );
}
