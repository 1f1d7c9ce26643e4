import Svg, {Circle, G, Line, Text as SvgText} from 'react-native-svg';
import {PinShape, PositionDot} from 'components/MapPin';
import {CHECK_IN_RANGE_METERS} from 'data/queries/checkIns';
import {useTranslation} from 'i18n';
import {fonts, useTheme} from 'theme';

const CENTER = {x: 208, y: 74};
const RANGE_RADIUS = 70;

/** The player outside the check-in range, to scale as far as it fits. */
export function DistanceDiagram({
  distanceMeters,
  courtCount,
}: {
  distanceMeters: number;
  courtCount: number;
}) {
  const {colors} = useTheme();
  const {t, formatDistance} = useTranslation();
  const offset = (distanceMeters / CHECK_IN_RANGE_METERS) * RANGE_RADIUS;
  const playerX = CENTER.x - Math.min(180, Math.max(RANGE_RADIUS + 22, offset));
  const labelProps = {textAnchor: 'middle', fontFamily: fonts.bold, fontSize: 14} as const;
  return (
    <Svg aria-hidden width={284} height={148} viewBox="0 0 284 148">
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={RANGE_RADIUS}
        fill={colors.primaryContainer}
        stroke={colors.primaryText}
        strokeDasharray="4 5"
      />
      <Line
        x1={playerX}
        y1={CENTER.y}
        x2={CENTER.x}
        y2={CENTER.y}
        stroke={colors.textMuted}
        strokeWidth={2}
        strokeDasharray="2 6"
        strokeLinecap="round"
      />
      <PositionDot x={playerX} y={CENTER.y} />
      <G transform={`translate(${CENTER.x} ${CENTER.y + 3}) scale(0.8)`}>
        <PinShape courtCount={courtCount} />
      </G>
      <SvgText x={playerX} y={CENTER.y + 32} fill={colors.textMuted} {...labelProps}>
        {t('common.you')}
      </SvgText>
      <SvgText x={CENTER.x} y={CENTER.y + 42} fill={colors.primaryText} {...labelProps}>
        {formatDistance(CHECK_IN_RANGE_METERS)}
      </SvgText>
    </Svg>
  );
}
