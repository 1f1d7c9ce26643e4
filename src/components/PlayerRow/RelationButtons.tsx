import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import type {Player} from 'data/queries/friends';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import {useRelationActions} from './useRelationActions';

export function RelationButtons({player}: {player: Player}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {changeRelation, pendingChange} = useRelationActions(player);
  const name = player.displayName;
  const isPending = pendingChange !== undefined;
  switch (player.relation) {
    case 'none':
      return (
        <IconButton
          variant="filled"
          icon="person-add"
          color="primaryText"
          label={t('friends.addPlayer', {name})}
          isDisabled={isPending}
          onPress={() => changeRelation('add')}
        />
      );
    case 'request_received':
      return (
        <>
          <IconButton
            variant="filled"
            icon="checkmark"
            color="successText"
            style={styles.acceptButton}
            label={t('friends.acceptPlayer', {name})}
            isDisabled={isPending}
            onPress={() => changeRelation('add')}
          />
          <IconButton
            variant="filled"
            icon="close"
            color="textMuted"
            label={t('friends.declinePlayer', {name})}
            isDisabled={isPending}
            onPress={() => changeRelation('remove')}
          />
        </>
      );
    case 'blocked':
      return (
        <Button
          isCompact
          variant="secondary"
          label={t('friends.unblock')}
          accessibilityLabel={t('friends.unblockPlayer', {name})}
          isLoading={isPending}
          onPress={() => changeRelation('unblock')}
        />
      );
    case 'request_sent':
      return <Badge label={t('friends.requested')} />;
    case 'friend':
      return <Badge tone="success" icon="checkmark" label={t('friends.friend')} />;
    case 'self':
      return null;
  }
}
