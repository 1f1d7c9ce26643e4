import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {
  type EndResult,
  MAX_END_POINTS,
  type Score,
  type Team,
  TEAMS,
  WINNING_SCORE,
} from 'data/realtime/liveGame/score';
import {useStableCallback} from 'hooks/useStableCallback';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {teamColors} from 'theme/teams';
import {useStyles} from './styles';

const KEY_POINTS = Array.from({length: MAX_END_POINTS}, (_, index) => index + 1);

interface KeypadProps {
  team: Team;
  /** The key that wins the game, once there is one. */
  winningPoints: number | undefined;
  isDisabled: boolean;
  onPress(result: EndResult): void;
}

// Memoized, so that most score taps render no key.
const Keypad = memo(function KeypadView({team, winningPoints, isDisabled, onPress}: KeypadProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const label = t('games.live.teamScored', {team});
  const backgroundColor = colors[isDisabled ? 'surfaceVariant' : teamColors[team].fill];
  return (
    <View style={styles.keypad}>
      <Text
        aria-hidden
        variant="label"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <View style={styles.keys}>
        {KEY_POINTS.map(points => (
          <Touchable
            key={points}
            aria-label={`${label} ${points}`}
            disabled={isDisabled}
            onPress={() => onPress({team, points})}
            style={[styles.key, {backgroundColor}]}>
            <Text variant="title" color={isDisabled ? 'textMuted' : 'onFill'}>
              {points}
            </Text>
            {!isDisabled && points === winningPoints && (
              <View style={styles.winningMark}>
                <Icon name="trophy" size={14} color="onFill" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
});

interface ScoreKeysProps extends Pick<KeypadProps, 'isDisabled' | 'onPress'> {
  score: Score;
  /** Ignores presses without changing the keys' appearance. */
  isLocked: boolean;
}

export function ScoreKeys({score, isDisabled, isLocked, onPress}: ScoreKeysProps) {
  const styles = useStyles();
  const pressUnlessLocked = useStableCallback((result: EndResult) => {
    if (!isLocked) {
      onPress(result);
    }
  });
  return (
    <View aria-disabled={isLocked} style={styles.teams}>
      {TEAMS.map(team => (
        <Keypad
          key={team}
          team={team}
          winningPoints={KEY_POINTS.find(points => score[team] + points === WINNING_SCORE)}
          isDisabled={isDisabled}
          onPress={pressUnlessLocked}
        />
      ))}
    </View>
  );
}
