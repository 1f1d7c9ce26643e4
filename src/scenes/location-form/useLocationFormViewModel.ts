import {usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Joi from 'joi';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import {useToast} from 'components/Toast';
import {hasErrorCode, type Schemas} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useGeocodeAddress, useReverseGeocode} from 'data/queries/geocoding';
import {useFindDuplicates, useSaveLocation} from 'data/queries/locations';
import {useExactPosition} from 'data/queries/position';
import {createTextField, postcodeField} from 'forms/fields';
import {LOCATION_LIMITS} from 'forms/locationLimits';
import {useForm} from 'forms/useForm';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import type {Coordinates} from 'services';
import {usePin} from './usePin';

type Details = Omit<Schemas['LocationInput'], 'lat' | 'lon'>;

const EMPTY_DETAILS: Details = {
  name: '',
  address: '',
  postcode: '',
  city: '',
  countryCode: 'NL',
  courtCount: 1,
  surface: 'gravel',
  isClub: false,
};

function createSchema(existing: Details | undefined) {
  // An imported postcode may lack its letters or be empty, which must not block other corrections.
  const unchangedPostcode =
    existing &&
    Joi.when('countryCode', {is: existing.countryCode, then: Joi.allow(existing.postcode)});
  return Joi.object({
    name: createTextField(LOCATION_LIMITS.name),
    address: createTextField(LOCATION_LIMITS.address),
    postcode: unchangedPostcode ? postcodeField.concat(unchangedPostcode) : postcodeField,
    city: createTextField(LOCATION_LIMITS.city),
  });
}

function pickDetails({
  name,
  address,
  postcode,
  city,
  countryCode,
  courtCount,
  surface,
  isClub,
}: Details): Details {
  return {name, address, postcode, city, countryCode, courtCount, surface, isClub};
}

export type LocationFormViewModel = ReturnType<typeof useLocationFormViewModel>;

/** Two steps: the details, then the pin. With `existing`, it corrects that location. */
export function useLocationFormViewModel(existing: Schemas['Location'] | undefined) {
  const navigation = useStackNavigation();
  const shouldGoBack = useRouteParams<'RegisterLocation'>()?.shouldGoBack;
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const position = useExactPosition();
  const geocodeAddress = useGeocodeAddress();
  const reverseGeocode = useReverseGeocode();
  const duplicateCheck = useMutation({mutationFn: useFindDuplicates()});
  const saveLocation = useSaveLocation(existing?.id);
  const pin = usePin(existing);
  const [step, setStep] = useState<'details' | 'pin'>('details');
  const [initialValues] = useState(() => pickDetails(existing ?? EMPTY_DETAILS));
  const [schema] = useState(() => createSchema(existing));

  const form = useForm<Details>({
    initialValues,
    schema,
    async onSubmit(details) {
      const isInSameArea =
        details.postcode === existing?.postcode && details.city === existing.city;
      pin.suggest(isInSameArea ? null : await geocodeAddress.mutateAsync(details));
      Keyboard.dismiss();
      setStep('pin');
    },
  });

  const savedLocation = saveLocation.data;
  usePreventRemove(step === 'pin' && !savedLocation, () => setStep('details'));
  const leaveForm = useEffectEvent(({id, name}: Schemas['Location']) => {
    showToast(existing ? t('location.form.updated') : t('location.form.registered', {name}));
    if (existing || shouldGoBack) {
      navigation.goBack();
    } else {
      navigation.replace('LocationDetail', {locationId: id});
    }
  });
  // As an effect, this runs once the screen no longer prevents its removal.
  useEffect(() => savedLocation && leaveForm(savedLocation), [savedLocation]);

  function prefillAddress(coordinates: Coordinates) {
    reverseGeocode.mutate(coordinates, {
      onSuccess: place =>
        place &&
        form.setValues({
          countryCode: place.countryCode,
          postcode: place.postcode ?? '',
          city: place.name,
        }),
    });
  }

  function save() {
    duplicateCheck.reset();
    saveLocation.mutate({...form.values, ...pin.coordinates});
  }

  const excludeExisting = <Item extends {id: string}>(locations: Item[]) =>
    locations.filter(({id}) => id !== existing?.id);
  const error = saveLocation.error ?? duplicateCheck.error;
  const describeSaveError = (saveError: unknown) =>
    hasErrorCode(saveError, 'forbidden') ? t('location.editRefused') : getErrorMessage(saveError);

  return {
    existing,
    form,
    pin,
    step,
    isOnline: useIsOnline(),
    hasUnsavedInput: step === 'details' && (form.isDirty || pin.isDirty),
    position,
    /** The gazetteer has no streets, and only the digits of a Dutch postcode. */
    prefilledCountryCode: reverseGeocode.data?.countryCode,
    async placePinAtPosition() {
      const fix = await position.requestFix();
      if (fix) {
        pin.placeAtPosition(fix);
        if (!form.values.postcode && !form.values.city) {
          prefillAddress(fix);
        }
      }
    },
    showDetails: () => setStep('details'),
    isSaving: duplicateCheck.isPending || saveLocation.isPending,
    saveErrorMessage: error ? describeSaveError(error) : undefined,
    saveUnlessDuplicate() {
      saveLocation.reset();
      if (existing?.lat === pin.coordinates.lat && existing.lon === pin.coordinates.lon) {
        save();
      } else {
        duplicateCheck.mutate(pin.coordinates, {
          onSuccess: duplicates => excludeExisting(duplicates).length === 0 && save(),
        });
      }
    },
    duplicates: excludeExisting(duplicateCheck.data ?? []),
    dismissDuplicates: duplicateCheck.reset,
    saveAnyway: save,
    openDuplicate(locationId: string) {
      duplicateCheck.reset();
      navigation.push('LocationDetail', {locationId});
    },
  };
}
