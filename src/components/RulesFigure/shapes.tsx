import {Circle, Ellipse, G, Path, Rect, Text} from 'react-native-svg';
import {Boule} from 'components/Boule';
import {type ColorName, fonts, useTheme} from 'theme';
import type {Team} from './endLayout';

export const TEAM_COLORS = {
  A: {fill: 'primary', text: 'primaryText'},
  B: {fill: 'secondary', text: 'secondaryText'},
} as const;

export interface Point {
  x: number;
  y: number;
}

interface LabelProps extends Point {
  children: string;
  size?: number;
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
}

/** Text centred vertically on `y`. */
export function Label({x, y, size = 15, color = 'text', anchor = 'middle', children}: LabelProps) {
  const {colors} = useTheme();
  return (
    <Text
      x={x}
      y={y + size * 0.35}
      fontFamily={fonts.extraBold}
      fontSize={size}
      fill={colors[color]}
      textAnchor={anchor}>
      {children}
    </Text>
  );
}

interface StrokeProps {
  path: string;
  color?: ColorName;
  width?: number;
  dashPattern?: string;
  opacity?: number;
}

export function Stroke({
  path,
  color = 'highlightText',
  width = 1.5,
  dashPattern,
  opacity,
}: StrokeProps) {
  const {colors} = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={dashPattern}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A horizontal dimension line, with its label above it. */
export function Dimension({x, y, length, label}: Point & {length: number; label: string}) {
  return (
    <>
      <Stroke path={`M${x} ${y - 5}v10m0 -5h${length}m0 -5v10`} />
      <Label x={x + length / 2} y={y - 13}>
        {label}
      </Label>
    </>
  );
}

export function Shadow({x, y, radius}: Point & {radius: number}) {
  const {colors} = useTheme();
  return <Ellipse cx={x} cy={y} rx={radius} ry={radius / 4} fill={colors.shadow} />;
}

/** The ground of a side view, from `y` down. */
export function Ground({y}: {y: number}) {
  const {colors} = useTheme();
  return <Rect y={y} width="100%" height="100%" fill={colors.highlightText} fillOpacity={0.14} />;
}

/** The ring's colour and the letter both mark the team, so that neither is needed alone. */
export function TeamBoule({x, y, team, radius = 15}: Point & {team: Team; radius?: number}) {
  const {colors} = useTheme();
  const fill = colors[TEAM_COLORS[team].fill];
  const badge = {x: x + radius * 0.62, y: y + radius * 0.62};
  return (
    <>
      {/* The ring's stroke straddles the sphere's edge. */}
      <Boule
        x={x}
        y={y}
        radius={radius * 0.9}
        rotation={team === 'A' ? -28 : 32}
        ringColor={fill}
      />
      <Rect
        x={badge.x - 8}
        y={badge.y - 8}
        width={16}
        height={16}
        rx={team === 'A' ? 8 : 3}
        fill={fill}
      />
      <Label {...badge} size={12} color="onFill">
        {team}
      </Label>
    </>
  );
}

/** A number that the figure's legend explains. */
export function Marker({x, y, number}: Point & {number: number}) {
  const {colors} = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={colors.text} />
      <Label x={x} y={y} size={14} color="surface">
        {String(number)}
      </Label>
    </>
  );
}

/** A tick or a cross. */
export function Verdict({x, y, isValid}: Point & {isValid: boolean}) {
  const {colors} = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={11} fill={isValid ? colors.successText : colors.primaryText} />
      <Stroke
        path={isValid ? 'M-5 0l3.5 4l6.5 -8' : 'M-4 -4l8 8m0 -8l-8 8'}
        color="surface"
        width={2.5}
      />
    </G>
  );
}

/** A boundary line at `x`, with the out-of-bounds area to its right. */
export function Boundary({x, label}: {x: number; label: string}) {
  const {colors} = useTheme();
  return (
    <>
      <Rect x={x} width="100%" height="100%" fill={colors.primaryText} fillOpacity={0.13} />
      <Stroke path={`M${x} 0v400`} color="text" width={2} />
      <Label x={x + 14} y={20} size={14} color="primaryText" anchor="start">
        {label}
      </Label>
    </>
  );
}

/** A player from the side at the moment of release, standing in the circle at `x`, `y`. */
export function Player({x, y, scale = 1}: Point & {scale?: number}) {
  const {colors} = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse rx={27} ry={7} fill="none" stroke={colors.primaryText} strokeWidth={3} />
      <Stroke path="M-10 -52L-3 -28L-9 -3h7" color="textMuted" width={9} />
      <Stroke path="M-7 -52L9 -30L4 -2h8" color="text" width={9} />
      <Stroke path="M1 -85L-15 -76L-28 -66" color="textMuted" width={7} />
      <Stroke path="M-8 -56L3 -83" color="primary" width={19} />
      <Stroke path="M19 -89L41 -97" color="text" width={7} />
      <Stroke path="M5 -85L19 -89" color="primary" width={10} />
      <Circle cx={9} cy={-105} r={10} fill={colors.text} />
      <Path d="M-2 -107a11 10 0 0 1 21 -4l7 2.5z" fill={colors.highlightText} />
    </G>
  );
}
