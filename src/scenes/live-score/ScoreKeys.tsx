import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {
  type EndResult,
  MAX_END_POINTS,
  type Score,
  TEAMS,
  WINNING_SCORE,
} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {teamColors} from 'theme/teams';
import {useStyles} from './styles';

const KEY_POINTS = Array.from({length: MAX_END_POINTS}, (_, index) => index + 1);

interface ScoreKeysProps {
  score: Score;
  isDisabled: boolean;
  /** Ignores presses without changing the keys' appearance. */
  isLocked: boolean;
  onPress(result: EndResult): void;
}

export function ScoreKeys({score, isDisabled, isLocked, onPress}: ScoreKeysProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.teams}>
      {TEAMS.map(team => {
        const label = t('games.live.teamScored', {team});
        const backgroundColor = colors[isDisabled ? 'surfaceVariant' : teamColors[team].fill];
        return (
          <View key={team} style={styles.keypad}>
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
                  disabled={isDisabled || isLocked}
                  onPress={() => onPress({team, points})}
                  style={[styles.key, {backgroundColor}]}>
                  <Text variant="title" color={isDisabled ? 'textMuted' : 'onFill'}>
                    {points}
                  </Text>
                  {!isDisabled && score[team] + points === WINNING_SCORE && (
                    <View style={styles.winningMark}>
                      <Icon name="trophy" size={14} color="onFill" />
                    </View>
                  )}
                </Touchable>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
