import {memo} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {formatRatingChange} from 'i18n/formatRatingChange';
import {describeGame} from './describeGame';
import {useStyles} from './styles';

const RESULT_TONES = {won: 'success', lost: 'primary', abandoned: 'neutral'} as const;

interface TeamLineProps {
  names: string;
  avatarName: string | null;
  score: number;
  isWinner: boolean;
}

function TeamLine({names, avatarName, score, isWinner}: TeamLineProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isWinner ? 'text' : 'textMuted';
  return (
    <View style={styles.teamLine}>
      {!isLargeText && <Avatar name={avatarName} size={28} />}
      <Text variant={isWinner ? 'bodyStrong' : 'body'} color={color} style={styles.growing}>
        {names}
      </Text>
      <Text variant="subtitle" color={color}>
        {score}
      </Text>
    </View>
  );
}

interface GameRowProps {
  game: Schemas['Game'];
  user: Schemas['User'];
  onPress(game: Schemas['Game']): void;
}

export const GameRow = memo(function GameRowView({game, user, onPress}: GameRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {t, formatDay, formatTime, formatList} = useTranslation();
  const {result, ownScore, opponentScore, ratingChange, teammates, opponents} = describeGame(
    game,
    user.id,
  );
  const listNames = (players: Schemas['GamePlayer'][]) =>
    players.map(player => player.displayName ?? t('common.formerPlayer'));

  const startedAt = game.startedAt ?? game.createdAt;
  const time = `${formatDay(startedAt)} ${formatTime(startedAt)}`;
  const resultText = t(`history.games.results.${result}`);
  const change = ratingChange === undefined ? undefined : formatRatingChange(ratingChange);
  const opponentNames = formatList(listNames(opponents));
  const label = [
    `${resultText} ${ownScore}–${opponentScore}`,
    game.locationName,
    time,
    t('history.games.against', {names: opponentNames}),
    teammates.length > 0 && t('history.games.with', {names: formatList(listNames(teammates))}),
    change && t('history.games.ratingChange', {change}),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(game)} style={styles.game}>
      <View style={[styles.gameHeader, isLargeText && styles.stacked]}>
        <View style={!isLargeText && styles.growing}>
          <Text variant="bodyStrong">{game.locationName}</Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
        <Badge
          tone={RESULT_TONES[result]}
          label={change ? `${resultText} ${change}` : resultText}
        />
      </View>
      <TeamLine
        names={formatList([t('common.you'), ...listNames(teammates)])}
        avatarName={user.displayName}
        score={ownScore}
        isWinner={result === 'won'}
      />
      <TeamLine
        names={opponentNames}
        avatarName={opponents[0]?.displayName ?? null}
        score={opponentScore}
        isWinner={result === 'lost'}
      />
    </Touchable>
  );
});
