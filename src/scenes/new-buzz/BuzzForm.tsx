import {View} from 'react-native';
import {Banner, ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {DiscardGuard} from 'components/DiscardGuard';
import {Header} from 'components/Header';
import {PlayerChecklist} from 'components/PlayerChecklist';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {useTranslation} from 'i18n';
import {type BuzzDraft, type Contacts, includesAll} from './buzzDraft';
import {MessageField} from './MessageField';
import {ProposalFields} from './ProposalFields';
import {useStyles} from './styles';
import {useNewBuzzViewModel} from './useNewBuzzViewModel';

export function BuzzForm({
  contacts,
  initialLocation,
}: {
  contacts: Contacts;
  initialLocation?: BuzzDraft['location'];
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {form, recipientIds, hasTooManyRecipients, lowAllowanceCount, canSend, toggleGroup} =
    useNewBuzzViewModel(contacts, initialLocation);
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('buzz.new.title')} />}
      footer={
        <>
          <OfflineBanner message={t('buzz.new.offline')} />
          <ErrorBanner
            message={
              hasTooManyRecipients ? t('buzz.errors.too_many_recipients') : form.submitErrorMessage
            }
          />
          <Button
            icon="paper-plane"
            label={
              recipientIds.length === 0
                ? t('buzz.new.chooseRecipients')
                : t('buzz.new.send', {count: recipientIds.length})
            }
            isDisabled={!canSend}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <PlayerChecklist
        players={contacts.players}
        selectedIds={recipientIds}
        onChange={ids => form.setValues({recipientIds: ids})}
        header={
          <>
            {lowAllowanceCount !== undefined && (
              <Banner
                icon="hourglass"
                message={
                  lowAllowanceCount === 0
                    ? t('buzz.errors.buzz_limit_reached')
                    : t('buzz.new.remaining', {count: lowAllowanceCount})
                }
              />
            )}
            <MessageField {...form.getFieldProps('message')} />
            <ProposalFields draft={form.values} onChange={form.setValues} />
            <SectionHeader title={t('buzz.new.recipients')} />
            {contacts.groups.length > 0 && (
              <View style={styles.chips}>
                {contacts.groups.map(group => (
                  <Chip
                    key={group.id}
                    icon="people"
                    label={group.name}
                    isSelected={includesAll(recipientIds, group.memberIds)}
                    onPress={() => toggleGroup(group)}
                  />
                ))}
              </View>
            )}
          </>
        }
      />
      <DiscardGuard isActive={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
