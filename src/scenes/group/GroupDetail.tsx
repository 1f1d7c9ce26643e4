import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {MenuSheet} from 'components/MenuSheet';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import type {Group} from 'data/queries/groups';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {RenameSheet} from './RenameSheet';
import {useStyles} from './styles';
import {useGroupViewModel} from './useGroupViewModel';

export function GroupDetail({group, onRefresh}: {group: Group; onRefresh(): Promise<unknown>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {userId, isOwner, sheet, openSheet, closeSheet, confirmRemoval, isRemoving, errorMessage} =
    useGroupViewModel(group);
  const {id: groupId, name, ownerId, members} = group;
  const hasOtherMembers = members.length > 1;
  const addAction = {
    icon: 'person-add',
    label: t('friends.groups.addMembers'),
    onPress: () => navigation.navigate('AddGroupMembers', {groupId}),
  } as const;
  return (
    <Screen
      hasGlow
      onRefresh={onRefresh}
      header={
        <Header
          title={t('friends.groups.title')}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => openSheet({type: 'menu'})}
            />
          }
        />
      }
      footer={
        hasOtherMembers ? (
          <Button
            icon="notifications"
            label={t('friends.groups.buzz')}
            onPress={() => navigation.navigate('NewBuzz', {groupId})}
          />
        ) : (
          <Button {...addAction} />
        )
      }>
      <View style={styles.identity}>
        <View style={styles.emblem}>
          <Icon name="people" size={36} color="onFill" />
        </View>
        <Text role="heading" variant="title" align="center" style={styles.text}>
          {name}
        </Text>
        {!hasOtherMembers && (
          <Text color="textMuted" align="center" style={styles.text}>
            {t('friends.groups.emptyMessage')}
          </Text>
        )}
      </View>
      <SectionHeader
        title={t('friends.groups.memberCount', {count: members.length})}
        action={isOwner && hasOtherMembers ? addAction : undefined}
      />
      <ListCard>
        {members.map(member => (
          <View key={member.id} style={styles.member}>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              title={member.id === userId ? t('common.you') : member.displayName}
              subtitle={member.id === ownerId ? t('friends.groups.owner') : undefined}
              accessory={isOwner ? null : undefined}
              style={styles.memberProfile}
              onPress={
                member.id === userId
                  ? undefined
                  : () => navigation.navigate('Player', {userId: member.id})
              }
            />
            {isOwner && member.id !== userId && (
              <IconButton
                icon="remove-circle-outline"
                color="textMuted"
                label={t('friends.groups.removeMember.label', {name: member.displayName})}
                style={styles.removeButton}
                onPress={() => openSheet({type: 'removeMember', member})}
              />
            )}
          </View>
        ))}
      </ListCard>

      <MenuSheet
        isVisible={sheet?.type === 'menu'}
        title={name}
        items={[
          isOwner && {
            icon: 'create',
            label: t('friends.groups.rename'),
            onPress: () => openSheet({type: 'rename'}),
          },
          hasOtherMembers && {
            icon: 'exit',
            label: t('friends.groups.leave.action'),
            onPress: () => openSheet({type: 'leave'}),
          },
          isOwner && {
            icon: 'trash',
            label: t('friends.groups.delete.action'),
            isDestructive: true,
            onPress: () => openSheet({type: 'delete'}),
          },
        ]}
        onClose={closeSheet}
      />
      {sheet?.type === 'rename' && <RenameSheet group={group} onClose={closeSheet} />}
      {(sheet?.type === 'delete' || sheet?.type === 'leave' || sheet?.type === 'removeMember') && (
        <ConfirmSheet
          isVisible
          title={t(`friends.groups.${sheet.type}.title`, {
            name: sheet.type === 'removeMember' ? sheet.member.displayName : name,
          })}
          message={
            sheet.type === 'leave' && isOwner
              ? t('friends.groups.leave.ownerMessage')
              : t(`friends.groups.${sheet.type}.message`)
          }
          confirmLabel={t(`friends.groups.${sheet.type}.action`)}
          isLoading={isRemoving}
          errorMessage={errorMessage}
          onConfirm={() => confirmRemoval(sheet)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
