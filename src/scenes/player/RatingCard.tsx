import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useCurrentUser} from 'data/queries/currentUser';
import type {Player} from 'data/queries/friends';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

function RatingComparison({rating}: Pick<Player, 'rating'>) {
  const {t} = useTranslation();
  const difference = rating - useCurrentUser().rating;
  if (difference === 0) {
    return <Badge label={t('friends.player.sameRating')} />;
  }
  return difference > 0 ? (
    <Badge
      tone="highlight"
      icon="arrow-up"
      label={t('friends.player.higherRating', {difference})}
    />
  ) : (
    <Badge icon="arrow-down" label={t('friends.player.lowerRating', {difference: -difference})} />
  );
}

export function RatingCard({player: {rating, relation}}: {player: Player}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Card style={styles.ratingCard}>
      <Text variant="caption" color="textMuted">
        {t('friends.player.rating')}
      </Text>
      <View style={styles.rating}>
        <Text variant="display">{rating}</Text>
        {relation !== 'self' && <RatingComparison rating={rating} />}
      </View>
    </Card>
  );
}
