import Joi from 'joi';
import {useState} from 'react';
import {useToast} from 'components/Toast';
import type {Schemas} from 'data/api';
import {BOARD_ROLE_LIMITS, CLUB_NAME_LIMITS, useCreateAccessRequest} from 'data/queries/clubs';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

const schema = Joi.object({
  locationId: Joi.string(),
  clubName: createTextField(CLUB_NAME_LIMITS),
  role: createTextField(BOARD_ROLE_LIMITS),
});

export function useRequestClubAccessViewModel() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const creation = useCreateAccessRequest();
  const [location, setLocation] = useState<Schemas['LocationSummary']>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const form = useForm({
    initialValues: {locationId: '', clubName: '', role: ''},
    schema,
    async onSubmit(values) {
      await creation.mutateAsync(values);
      showToast(t('club.access.sent'));
      navigation.goBack();
    },
  });
  return {
    form,
    location,
    isPickerVisible,
    setIsPickerVisible,
    selectLocation(selected: Schemas['LocationSummary']) {
      const hasTypedName = ![location?.name, ''].includes(form.values.clubName);
      form.setValues({
        locationId: selected.id,
        ...(!hasTypedName && {clubName: selected.isClub ? selected.name : ''}),
      });
      setLocation(selected);
      setIsPickerVisible(false);
    },
    registerLocation: () => navigation.navigate('RegisterLocation', {shouldGoBack: true}),
  };
}
