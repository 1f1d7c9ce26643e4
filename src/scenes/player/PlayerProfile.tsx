import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Button, type ButtonProps} from 'components/Button';
import {ListCard} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {InviteButton} from 'components/InviteButton';
import {ListRow} from 'components/ListRow';
import {MenuSheet} from 'components/MenuSheet';
import {RatingCard} from 'components/RatingCard';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import type {Player, RelationChange} from 'data/queries/friends';
import {useTranslation} from 'i18n';
import {RatingComparison} from './RatingComparison';
import {useStyles} from './styles';
import {usePlayerViewModel} from './usePlayerViewModel';

export function PlayerProfile({
  player,
  onRefresh,
}: {
  player: Player;
  onRefresh(): Promise<unknown>;
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {visibleSheet, openSheet, closeSheet, pendingChange, changeRelation, openNewBuzz} =
    usePlayerViewModel(player);
  const {displayName: name, relation, mostPlayedLocationName} = player;

  function renderButton(change: RelationChange, props: Omit<ButtonProps, 'onPress'>) {
    return (
      <Button
        {...props}
        isLoading={pendingChange === change}
        onPress={() => changeRelation(change)}
      />
    );
  }

  const footers = {
    none: renderButton('add', {icon: 'person-add', label: t('friends.add')}),
    self: <InviteButton variant="primary" />,
    friend: <Button icon="notifications" label={t('friends.player.buzz')} onPress={openNewBuzz} />,
    request_sent: renderButton('remove', {variant: 'secondary', label: t('friends.withdraw')}),
    request_received: (
      <>
        {renderButton('add', {icon: 'checkmark', label: t('friends.accept')})}
        {renderButton('remove', {variant: 'secondary', label: t('friends.decline')})}
      </>
    ),
    blocked: renderButton('unblock', {variant: 'secondary', label: t('friends.unblock')}),
  };

  return (
    <Screen
      hasGlow
      onRefresh={onRefresh}
      header={
        <Header
          title={t('friends.player.title')}
          actions={
            relation !== 'self' &&
            relation !== 'blocked' && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('common.more')}
                onPress={() => openSheet('menu')}
              />
            )
          }
        />
      }
      footer={footers[relation]}>
      <View style={styles.identity}>
        <Avatar name={name} size={96} />
        <Text variant="title" align="center" style={styles.text}>
          {name}
        </Text>
        <Text color="textMuted" align="center" style={styles.text}>
          {t(`friends.player.relations.${relation}`)}
        </Text>
      </View>
      <RatingCard
        rating={player.rating}
        badge={player.relation !== 'self' && <RatingComparison rating={player.rating} />}
      />
      {mostPlayedLocationName && (
        <ListCard>
          <ListRow
            icon="location"
            title={mostPlayedLocationName}
            subtitle={t('friends.player.mostPlayed')}
          />
        </ListCard>
      )}

      <MenuSheet
        isVisible={visibleSheet === 'menu'}
        title={name}
        items={[
          relation === 'friend' && {
            icon: 'person-remove',
            label: t('friends.remove.action'),
            onPress: () => openSheet('remove'),
          },
          {
            icon: 'ban',
            label: t('friends.block.action'),
            isDestructive: true,
            onPress: () => openSheet('block'),
          },
        ]}
        onClose={closeSheet}
      />
      {(visibleSheet === 'remove' || visibleSheet === 'block') && (
        <ConfirmSheet
          isVisible
          title={t(`friends.${visibleSheet}.title`, {name})}
          message={t(`friends.${visibleSheet}.message`)}
          confirmLabel={t(`friends.${visibleSheet}.action`)}
          isLoading={pendingChange === visibleSheet}
          onConfirm={() => changeRelation(visibleSheet).finally(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
