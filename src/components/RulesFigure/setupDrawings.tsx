import {Circle, G, Path, Rect} from 'react-native-svg';
import {Boule, Jack} from 'components/Boule';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {Dimension, Ground, Label, Marker, Player, Shadow, Stroke} from './shapes';

const FORMATS = [
  {name: 'Tête-à-tête', playerCount: 1, bouleCount: 3},
  {name: 'Doublette', playerCount: 2, bouleCount: 3},
  {name: 'Triplette', playerCount: 3, bouleCount: 2},
];
const FORMAT_ROW_HEIGHT = 76;

function listIndexes(length: number): number[] {
  return Array.from({length}, (_, index) => index);
}

export function ThrowDrawing() {
  return (
    <>
      <Ground y={132} />
      <Player x={52} y={152} />
      <Stroke path="M104 50Q190 -22 244 150" width={2} dashPattern="1 7" />
      <Boule x={176} y={36} radius={12} />
      <Shadow x={270} y={152} radius={13} />
      <Boule x={268} y={140} radius={12} rotation={20} />
      <Shadow x={313} y={160} radius={13} />
      <Boule x={311} y={148} radius={12} />
      <Jack x={288} y={157} radius={5} />
      <Dimension x={79} y={188} length={209} label="6–10 m" />
    </>
  );
}

export function FormatsDrawing() {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return FORMATS.map(({name, playerCount, bouleCount}, rowIndex) => (
    <G key={name} transform={`translate(0 ${rowIndex * FORMAT_ROW_HEIGHT})`}>
      {rowIndex > 0 && <Stroke path="M16 0H324" width={1} opacity={0.3} />}
      <Label x={16} y={28} size={17} anchor="start">
        {name}
      </Label>
      <Label x={16} y={50} size={14} color="highlightText" anchor="start">
        {t('rules.figures.boulesEach', {number: bouleCount})}
      </Label>
      {listIndexes(playerCount).map(playerIndex => (
        <G key={playerIndex} transform={`translate(${170 + playerIndex * 64} 0)`}>
          <Circle cy={18} r={8} fill={colors.text} />
          <Path d="M-15 44v-3a13 13 0 0 1 13 -13h4a13 13 0 0 1 13 13v3z" fill={colors.primary} />
          {listIndexes(bouleCount).map(bouleIndex => (
            <Boule
              key={bouleIndex}
              x={(bouleIndex - (bouleCount - 1) / 2) * 18}
              y={57}
              radius={8.5}
            />
          ))}
        </G>
      ))}
    </G>
  ));
}

export function EquipmentDrawing() {
  const {t} = useTranslation();
  return (
    <>
      <Ground y={148} />
      <Dimension x={58} y={36} length={114} label={t('rules.figures.bouleDiameter')} />
      <Shadow x={121} y={163} radius={50} />
      <Boule x={115} y={108} radius={57} />
      <Label x={115} y={192} color="highlightText">
        650–800 g
      </Label>
      <Dimension x={229} y={104} length={46} label="30 mm" />
      <Shadow x={255} y={164} radius={21} />
      <Jack x={252} y={142} radius={23} />
      <Label x={252} y={192} color="highlightText">
        10–18 g
      </Label>
    </>
  );
}

/** 19 units are a metre. The circle, the jack and the boules are enlarged. */
export function LaneDrawing() {
  const {colors} = useTheme();
  return (
    <>
      <Dimension x={14} y={34} length={285} label="15 m" />
      <Rect x={14} y={50} width={285} height={76} fill={colors.highlightText} fillOpacity={0.1} />
      <Path
        d="M167 50h78q8 38 0 76h-78q12 -38 0 -76z"
        fill={colors.successText}
        fillOpacity={0.28}
      />
      <Rect x={289.5} y={50} width={9.5} height={76} fill={colors.primaryText} fillOpacity={0.4} />
      <Stroke path="M14 50h285v76h-285z" color="text" />
      <Label x={320} y={88} size={14}>
        4 m
      </Label>
      <Circle cx={50} cy={88} r={9} fill="none" stroke={colors.primaryText} strokeWidth={3} />
      <Stroke path="M66 88H203" width={2} dashPattern="1 6" />
      <Jack x={212} y={88} radius={5} />
      <Boule x={226} y={74} radius={8} />
      <Boule x={198} y={105} radius={8} />
      <Stroke
        path="M59 100V184M173 128V156M249 128V184"
        width={1}
        dashPattern="2 4"
        opacity={0.7}
      />
      <Dimension x={59} y={156} length={114} label="6 m" />
      <Dimension x={59} y={186} length={190} label="10 m" />
      <Marker x={31} y={68} number={1} />
      <Marker x={189} y={67} number={2} />
      <Marker x={294} y={143} number={3} />
    </>
  );
}
