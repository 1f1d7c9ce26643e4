import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card, ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {QueryState} from 'components/QueryState';
import {ListSkeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useLeaderboard} from 'data/queries/leaderboard';
import {useTranslation} from 'i18n';
import {LeaderboardRow} from './LeaderboardRow';
import {useStyles} from './styles';

const COLLAPSED_ROW_COUNT = 3;

type LeaderboardProps = {leaderboard: Schemas['Leaderboard']};

function NextGoal({leaderboard: {ownEntry, nextPlayer}}: LeaderboardProps) {
  const {t} = useTranslation();
  if (!ownEntry) {
    return <Banner tone="neutral" icon="flag" message={t('history.leaderboard.notRanked')} />;
  }
  if (!nextPlayer) {
    return <Banner icon="trophy" message={t('history.leaderboard.ownBoss')} />;
  }
  const message = t('history.leaderboard.pointsToPass', {
    count: nextPlayer.pointsToPass,
    name: nextPlayer.displayName ?? t('common.formerPlayer'),
  });
  return <Banner tone="neutral" icon="trending-up" message={message} />;
}

function Ranking({leaderboard}: LeaderboardProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {items, ownEntry} = leaderboard;
  const isOwn = (entry: Schemas['LeaderboardEntry']) => entry.userId === ownEntry?.userId;
  const topEntries = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const entries = ownEntry && !topEntries.some(isOwn) ? [...topEntries, ownEntry] : topEntries;
  const hasHiddenEntries = items.slice(COLLAPSED_ROW_COUNT).some(entry => !isOwn(entry));

  return (
    <View style={styles.ranking}>
      <ListCard>
        {entries.map(entry => (
          <LeaderboardRow key={entry.userId} entry={entry} isOwn={isOwn(entry)} />
        ))}
        {hasHiddenEntries && (
          <Button
            isCompact
            variant="text"
            label={
              isExpanded
                ? t('history.leaderboard.showFewer')
                : t('history.leaderboard.showAll', {count: items.length})
            }
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            iconPosition="end"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListCard>
      <NextGoal leaderboard={leaderboard} />
      <Text variant="caption" color="textMuted" align="center">
        {t('history.leaderboard.scoring')}
      </Text>
    </View>
  );
}

export function Leaderboard({locationId}: {locationId: string}) {
  const {t} = useTranslation();
  const query = useLeaderboard(locationId);
  return (
    <QueryState isCompact query={query} skeleton={<ListSkeleton rowCount={COLLAPSED_ROW_COUNT} />}>
      {leaderboard =>
        leaderboard.items.length > 0 ? (
          <Ranking leaderboard={leaderboard} />
        ) : (
          <Card>
            <EmptyState
              isCompact
              title={t('history.leaderboard.emptyTitle')}
              message={t('history.leaderboard.emptyMessage')}
            />
          </Card>
        )
      }
    </QueryState>
  );
}
