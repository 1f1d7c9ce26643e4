import {ConfirmSheet} from 'components/ConfirmSheet';
import {groupFormSchema, GroupNameField} from 'components/GroupNameField';
import {type Group, useRenameGroup} from 'data/queries/groups';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';

export function RenameSheet({group, onClose}: {group: Group; onClose(): void}) {
  const {t} = useTranslation();
  const renameGroup = useRenameGroup(group.id);
  const form = useForm({
    initialValues: {name: group.name},
    schema: groupFormSchema,
    onSubmit: ({name}) => renameGroup.mutateAsync(name).then(onClose),
  });
  return (
    <ConfirmSheet
      isVisible
      title={t('friends.groups.rename')}
      confirmLabel={t('common.save')}
      isLoading={form.isSubmitting}
      errorMessage={form.submitErrorMessage}
      onConfirm={form.submit}
      onClose={onClose}>
      <GroupNameField autoFocus onSubmitEditing={form.submit} {...form.getFieldProps('name')} />
    </ConfirmSheet>
  );
}
