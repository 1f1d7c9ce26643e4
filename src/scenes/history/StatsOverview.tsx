import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Card, ListCard} from 'components/Card';
import {BossBadge} from 'components/Leaderboard/BossBadge';
import {ListRow} from 'components/ListRow';
import {QueryState} from 'components/QueryState';
import {RatingCard} from 'components/RatingCard';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {formatRatingChange} from 'i18n/formatRatingChange';
import {radius} from 'theme';
import {FirstGamePrompt} from './FirstGamePrompt';
import {RatingChart} from './RatingChart';
import {StaleDataBanner} from './StaleDataBanner';
import {useStyles} from './styles';
import type {HistoryViewModel} from './useHistoryViewModel';

type StatsProps = {stats: Schemas['Stats']};

function OwnRating({stats: {rating, ratingChangeThisMonth, ratingHistory}}: StatsProps) {
  const {t} = useTranslation();
  const badge = ratingChangeThisMonth !== 0 && (
    <Badge
      tone={ratingChangeThisMonth > 0 ? 'success' : 'primary'}
      label={t('history.stats.thisMonth', {change: formatRatingChange(ratingChangeThisMonth)})}
    />
  );
  return (
    <RatingCard rating={rating} badge={badge}>
      <RatingChart points={ratingHistory} />
    </RatingCard>
  );
}

function Totals({stats}: StatsProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {t, formatDecimal} = useTranslation();
  const totals = [
    {label: t('history.stats.games'), value: stats.games},
    {
      label: t('history.stats.won'),
      value: t('history.stats.percentage', {value: Math.round(stats.winPercentage)}),
    },
    {label: t('history.stats.pointsPerEnd'), value: formatDecimal(stats.averagePointsPerEnd, 1)},
  ];
  return (
    <View style={[styles.totals, !isLargeText && styles.horizontal]}>
      {totals.map(({label, value}) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.total, !isLargeText && styles.growing]}>
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

function LocationRanks({stats, onPress}: StatsProps & {onPress(locationId: string): void}) {
  const {t} = useTranslation();
  return (
    <ListCard>
      {stats.locations.map(({locationId, locationName, games, rank}) => (
        <ListRow
          key={locationId}
          aria-label={[
            locationName,
            rank === 1 ? t('history.boss') : t('history.leaderboard.rank', {rank}),
            t('history.gameCount', {count: games}),
          ].join(', ')}
          title={locationName}
          subtitle={t('history.gameCount', {count: games})}
          trailing={
            rank === 1 ? (
              <BossBadge />
            ) : (
              <Text variant="bodyStrong">{t('history.stats.rank', {rank})}</Text>
            )
          }
          onPress={() => onPress(locationId)}
        />
      ))}
    </ListCard>
  );
}

export function StatsOverview({viewModel}: {viewModel: HistoryViewModel}) {
  const {t} = useTranslation();
  const {statsQuery, openLocation, openScanner} = viewModel;
  const skeleton = (
    <Skeleton>
      {[250, 80, 130].map(height => (
        <SkeletonBlock key={height} height={height} borderRadius={radius.md} />
      ))}
    </Skeleton>
  );
  return (
    <QueryState query={statsQuery} skeleton={skeleton}>
      {stats =>
        stats.games === 0 ? (
          <FirstGamePrompt
            title={t('history.stats.emptyTitle')}
            message={t('history.stats.emptyMessage', {rating: stats.rating})}
            onScan={openScanner}
          />
        ) : (
          <>
            <StaleDataBanner query={statsQuery} />
            <OwnRating stats={stats} />
            <Totals stats={stats} />
            <SectionHeader title={t('history.stats.ranks')} />
            <LocationRanks stats={stats} onPress={openLocation} />
          </>
        )
      }
    </QueryState>
  );
}
