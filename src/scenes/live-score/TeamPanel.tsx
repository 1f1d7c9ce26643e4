import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {Jack} from 'components/Boule';
import {Text} from 'components/Text';
import {useLiveGameSelector} from 'data/realtime/liveGame';
import {projectScore} from 'data/realtime/liveGame/commandQueue';
import {type Team, WINNING_SCORE} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {teamColors} from 'theme/teams';
import {useStyles} from './styles';

interface TeamPanelProps {
  team: Team;
  members: string;
  points: number;
  hasJack: boolean;
  size: 'small' | 'medium' | 'large';
}

// The jack changes sides on most score taps, so both panels keep it mounted.
const jackMark = (
  <Svg width={14} height={14}>
    <Jack x={7} y={7} radius={7} />
  </Svg>
);

const Segment = memo(function SegmentView({color}: {color: string | undefined}) {
  return <View style={[useStyles().segment, color !== undefined && {backgroundColor: color}]} />;
});

const Progress = memo(function ProgressView({points, color}: {points: number; color: string}) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      {Array.from({length: WINNING_SCORE}, (_, index) => (
        <Segment key={index} color={index < points ? color : undefined} />
      ))}
    </View>
  );
});

/** Subscribes to the store, so it updates before the deferred props of its panel. */
function ScoreNumeral({team, size}: Pick<TeamPanelProps, 'team' | 'size'>) {
  const styles = useStyles();
  const points = useLiveGameSelector(({game, queue}) => game && projectScore(game, queue)[team]);
  return (
    <Text testID={`score-${team}`} variant="score" numberOfLines={1} style={styles[`${size}Score`]}>
      {points}
    </Text>
  );
}

export const TeamPanel = memo(function TeamPanelView({
  team,
  members,
  points,
  hasJack,
  size,
}: TeamPanelProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {fill, text, container} = teamColors[team];
  const isCompact = size !== 'large';
  return (
    <View
      accessible
      role="group"
      aria-label={t('games.live.panel', {team, members, count: points})}
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        {backgroundColor: colors[container], borderColor: colors[fill]},
      ]}>
      <View style={styles.panelTitle}>
        <Text variant="bodyStrong" color={text} maxFontSizeMultiplier={1.5}>
          {t('games.team', {team})}
        </Text>
        <View style={!hasJack && styles.hidden}>{jackMark}</View>
      </View>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        numberOfLines={isCompact ? 1 : 2}
        maxFontSizeMultiplier={1.5}
        style={styles.members}>
        {members}
      </Text>
      <ScoreNumeral team={team} size={size} />
      <Progress points={points} color={colors[text]} />
    </View>
  );
});
