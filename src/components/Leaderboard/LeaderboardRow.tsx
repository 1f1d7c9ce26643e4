import {memo} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {BossBadge} from './BossBadge';
import {useStyles} from './styles';

interface LeaderboardRowProps {
  entry: Schemas['LeaderboardEntry'];
  isOwn: boolean;
}

export const LeaderboardRow = memo(function LeaderboardRowView({
  entry,
  isOwn,
}: LeaderboardRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isBoss = entry.rank === 1;
  const name = isOwn ? t('common.you') : (entry.displayName ?? t('common.formerPlayer'));
  const totals = [
    t('history.leaderboard.winCount', {count: entry.wins}),
    t('history.gameCount', {count: entry.games}),
  ];
  const label = [
    t('history.leaderboard.rank', {rank: entry.rank}),
    name,
    ...(isBoss ? [t('history.boss')] : []),
    t('history.leaderboard.pointCount', {count: entry.points}),
    ...totals,
  ].join(', ');

  return (
    <View accessible role="group" aria-label={label} style={[styles.row, isOwn && styles.ownRow]}>
      <Text variant="bodyStrong" color={isBoss ? 'highlightText' : 'textMuted'} style={styles.rank}>
        {entry.rank}
      </Text>
      {!isLargeText && <Avatar name={entry.displayName} size={36} />}
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {isBoss && <BossBadge />}
        </View>
        <Text variant="caption" color="textMuted">
          {totals.join(isLargeText ? '\n' : ' · ')}
        </Text>
      </View>
      <Text variant="heading">{entry.points}</Text>
    </View>
  );
});
