import Joi from 'joi';
import {TextField, type TextFieldProps} from 'components/TextField';
import {GROUP_NAME_LIMITS} from 'data/queries/groups';
import {createTextField} from 'forms/fields';
import {useTranslation} from 'i18n';

export const groupFormSchema = Joi.object({name: createTextField(GROUP_NAME_LIMITS)});

export function GroupNameField(props: Omit<TextFieldProps, 'label'>) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('friends.groups.name')}
      placeholder={t('friends.groups.nameExample')}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
