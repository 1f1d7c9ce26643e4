import {View} from 'react-native';
import Svg, {Ellipse, Path} from 'react-native-svg';
import {Boule, Jack} from 'components/Boule';
import {Icon, type IconName} from 'components/Icon';
import {useTheme} from 'theme';
import {useStyles} from './styles';

/** Two boules and the jack: the brand image. */
export function BoulesIllustration({height}: {height: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * 1.4} height={height} viewBox="0 0 280 200">
        <Ellipse cx={224} cy={114} rx={52} ry={12} fill={colors.shadow} />
        <Ellipse cx={100} cy={180} rx={78} ry={17} fill={colors.shadow} />
        <Ellipse cx={222} cy={188} rx={19} ry={5} fill={colors.shadow} />
        <Boule x={218} y={58} radius={56} rotation={14} />
        <Boule x={88} y={98} radius={86} />
        <Jack x={218} y={170} radius={19} />
      </Svg>
    </View>
  );
}

/** A boule landing beside the jack, with an optional icon for the subject. */
export function ThrowIllustration({icon, height = 150}: {icon?: IconName; height?: number}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * 1.6} height={height} viewBox="0 0 240 150">
        <Ellipse cx={120} cy={116} rx={112} ry={30} fill={colors.surfaceVariant} />
        <Path
          d="M20 58 Q66 -20 112 40"
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
        <Ellipse cx={136} cy={117} rx={34} ry={8} fill={colors.shadow} />
        <Boule x={130} y={80} radius={38} />
        <Jack x={190} y={116} radius={10} />
      </Svg>
      {icon && (
        <View style={styles.iconBadge}>
          <Icon name={icon} size={24} color="primaryText" />
        </View>
      )}
    </View>
  );
}
