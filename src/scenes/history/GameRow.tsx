import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {describeGame} from './describeGame';
import {formatRatingChange} from './formatRatingChange';
import {useStyles} from './styles';

const RESULT_TONES = {won: 'success', lost: 'primary', abandoned: 'neutral'} as const;

interface GameRowProps {
  game: Schemas['Game'];
  userId: string;
  onPress(): void;
}

export function GameRow({game, userId, onPress}: GameRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {t, formatDay, formatTime, formatList} = useTranslation();
  const {result, ownScore, opponentScore, ratingChange, teammates, opponents} = describeGame(
    game,
    userId,
  );
  const formatNames = (players: Schemas['GamePlayer'][]) =>
    formatList(players.map(player => player.displayName ?? t('common.formerPlayer')));

  const startedAt = game.startedAt ?? game.createdAt;
  const time = `${formatDay(startedAt)} ${formatTime(startedAt)}`;
  const score = `${ownScore}–${opponentScore}`;
  const resultText = t(`history.games.results.${result}`);
  const change = ratingChange === undefined ? undefined : formatRatingChange(ratingChange);
  const playerLines = [
    t('history.games.against', {names: formatNames(opponents)}),
    ...(teammates.length > 0 ? [t('history.games.with', {names: formatNames(teammates)})] : []),
  ];
  const label = [
    `${resultText} ${score}`,
    game.locationName,
    time,
    ...playerLines,
    ...(change ? [t('history.games.ratingChange', {change})] : []),
  ].join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.game}>
      <View style={[styles.gameHeader, isLargeText && styles.stacked]}>
        <View style={!isLargeText && styles.growing}>
          <Text variant="bodyStrong">{game.locationName}</Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
        <Text variant="title" color={result === 'abandoned' ? 'textMuted' : 'text'}>
          {score}
        </Text>
      </View>
      <View style={[styles.gameFooter, isLargeText && styles.stacked]}>
        <Text variant="caption" color="textMuted" style={!isLargeText && styles.growing}>
          {playerLines.join('\n')}
        </Text>
        <Badge
          tone={RESULT_TONES[result]}
          label={change ? `${resultText} ${change}` : resultText}
        />
      </View>
    </Touchable>
  );
}
