import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import type {Player} from 'data/queries/friends';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useIsNarrowWindow} from 'hooks/useIsNarrowWindow';
import {useTranslation} from 'i18n';
import {RelationButtons} from './RelationButtons';
import {useStyles} from './styles';

/** Opens the player's page. With `hasActions`, it also offers the next step in the relation. */
export function PlayerRow({player, hasActions = true}: {player: Player; hasActions?: boolean}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const {id, displayName, rating, mostPlayedLocationName} = player;
  return (
    <View style={!isLargeText && styles.row}>
      <ListRow
        leading={!(isNarrow && player.relation === 'blocked') && <Avatar name={displayName} />}
        title={displayName}
        subtitle={[t('friends.rating', {rating}), mostPlayedLocationName]
          .filter(Boolean)
          .join(' · ')}
        accessory={hasActions ? null : undefined}
        style={!isLargeText && (hasActions ? styles.profileBesideActions : styles.profile)}
        onPress={() => navigation.navigate('Player', {userId: id})}
      />
      {hasActions && (
        <View style={[styles.actions, isLargeText && styles.stackedActions]}>
          <RelationButtons key={id} player={player} />
        </View>
      )}
    </View>
  );
}
