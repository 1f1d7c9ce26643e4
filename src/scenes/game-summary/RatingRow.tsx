import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useGameFormatters} from 'hooks/useGameFormatters';
import {useIsNarrowWindow} from 'hooks/useIsNarrowWindow';
import {useTranslation} from 'i18n';
import {formatRatingChange} from 'i18n/formatRatingChange';
import {useStyles} from './styles';

export function RatingRow({player}: {player: Schemas['GamePlayer']}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatPlayerName} = useGameFormatters();
  const isNarrow = useIsNarrowWindow();
  const {ratingBefore, ratingAfter, team} = player;
  const change = (ratingAfter ?? ratingBefore) - ratingBefore;
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={player.displayName} />}
      title={formatPlayerName(player)}
      subtitle={team ? t('games.team', {team}) : undefined}
      trailing={
        <View style={styles.rating}>
          <Text variant="bodyStrong">{ratingAfter ?? ratingBefore}</Text>
          {ratingAfter !== null && (
            <Badge tone={change > 0 ? 'success' : 'neutral'} label={formatRatingChange(change)} />
          )}
        </View>
      }
    />
  );
}
