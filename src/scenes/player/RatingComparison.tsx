import {Badge} from 'components/Badge';
import {useCurrentUser} from 'data/queries/currentUser';
import type {Player} from 'data/queries/friends';
import {useTranslation} from 'i18n';

export function RatingComparison({rating}: Pick<Player, 'rating'>) {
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
