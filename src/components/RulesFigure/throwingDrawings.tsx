import {Circle, G, Path, Rect} from 'react-native-svg';
import {Boule, Jack} from 'components/Boule';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {
  Boundary,
  Label,
  Marker,
  type Point,
  Stroke,
  TEAM_COLORS,
  TeamBoule,
  Verdict,
} from './shapes';

const SOLE_PATH =
  'M0 -25c7 0 10 9 10 17c0 6 -3 10 -3 16h-14c0 -6 -3 -10 -3 -16c0 -8 3 -17 10 -17zM-7 12h14v6a7 7 0 0 1 -14 0z';
/** The centres of three side-by-side panels. */
const getPanelX = (index: number) => 60 + index * 110;

function Footprint({x, y, angle, isLifted = false}: Point & {angle: number; isLifted?: boolean}) {
  const {colors} = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      {isLifted ? (
        <Stroke path={SOLE_PATH} color="primaryText" width={2} dashPattern="3 4" />
      ) : (
        <Path d={SOLE_PATH} fill={colors.text} />
      )}
    </G>
  );
}

const STANCES = [
  {name: 'inside', rightFoot: {x: 13, y: -3}},
  {name: 'onEdge', rightFoot: {x: 16, y: -32}},
  {name: 'lifted', rightFoot: {x: 14, y: -3, isLifted: true}},
] as const;

export function StanceDrawing() {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return STANCES.map(({name, rightFoot}, index) => (
    <G key={name} transform={`translate(${getPanelX(index)} 74)`}>
      <Circle
        r={44}
        fill={colors.highlightText}
        fillOpacity={0.12}
        stroke={colors.primaryText}
        strokeWidth={4}
      />
      <Footprint x={-13} y={3} angle={-7} />
      <Footprint {...rightFoot} angle={7} />
      <Verdict x={0} y={66} isValid={name === 'inside'} />
      <Label x={0} y={92} size={14}>
        {t(`rules.figures.${name}`)}
      </Label>
    </G>
  ));
}

/** The boules in playing order, relative to the jack. */
const TURN_BOULES = [
  {team: 'A', x: -29, y: 16},
  {team: 'B', x: -16, y: -50},
  {team: 'B', x: 20, y: 46},
  {team: 'B', x: 20, y: -5},
] as const;
const TURNS = [
  {bouleCount: 2, team: 'B', message: 'plays'},
  {bouleCount: 3, team: 'B', message: 'playsAgain'},
  {bouleCount: 4, team: 'A', message: 'plays'},
] as const;

export function TurnDrawing() {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return TURNS.map(({bouleCount, team, message}, index) => (
    <G key={bouleCount} transform={`translate(${getPanelX(index)} 84)`}>
      {index > 0 && <Stroke path="M-55 -68V70" width={1} opacity={0.3} />}
      {index > 0 && <Stroke path="M-57 87l5 5l-5 5" width={2} />}
      <Jack x={0} y={0} radius={5.5} />
      {TURN_BOULES.slice(0, bouleCount).map(boule => (
        <TeamBoule key={boule.y} {...boule} radius={13} />
      ))}
      <Rect x={-44} y={77} width={88} height={30} rx={15} fill={colors[TEAM_COLORS[team].fill]} />
      <Label x={0} y={92} color="onFill">
        {t(`rules.figures.${message}`, {team})}
      </Label>
    </G>
  ));
}

export function BoundaryDrawing() {
  const {t} = useTranslation();
  return (
    <>
      <Boundary x={200} label={t('rules.figures.out')} />
      <Label x={186} y={20} size={14} color="successText" anchor="end">
        {t('rules.figures.inPlay')}
      </Label>
      {[56, 102, 146, 206].map((y, index) => (
        <Marker key={y} x={26} y={y} number={index + 1} />
      ))}
      <Stroke
        path="M46 56H186M46 102H214M46 146H190C262 146 262 172 180 172M46 206H232"
        width={2}
        dashPattern="1 7"
      />
      <Boule x={207} y={56} radius={16} />
      <Boule x={236} y={102} radius={16} rotation={20} />
      <Boule x={158} y={172} radius={16} rotation={50} />
      <Jack x={244} y={206} radius={7} />
      {[56, 102, 156, 206].map((y, index) => (
        <Verdict key={y} x={310} y={y} isValid={index === 0} />
      ))}
    </>
  );
}
