import Joi from 'joi';
import {useToast} from 'components/Toast';
import {hasErrorCode, type Schemas} from 'data/api';
import {useCurrentUser} from 'data/queries/currentUser';
import {useRequestStickers, useStickerRequests} from 'data/queries/stickers';
import {createTextField, postcodeField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';
import {REQUEST_LIMITS} from './limits';

const DEFAULT_QUANTITY = 2;

const schema = Joi.object({
  recipientName: createTextField(REQUEST_LIMITS.recipientName),
  street: createTextField(REQUEST_LIMITS.street),
  houseNumber: createTextField(REQUEST_LIMITS.houseNumber).pattern(
    /^\d/,
    'stickers.request.houseNumberInvalid',
  ),
  postcode: postcodeField,
  city: createTextField(REQUEST_LIMITS.city),
});

/** The address of the previous request, else the player's name and the phone's country. */
function useInitialValues(): Schemas['NewStickerRequest'] {
  const {displayName} = useCurrentUser();
  const isPhoneBelgian = useServices().locale.getLanguageTags()[0]?.endsWith('-BE');
  const {
    recipientName = displayName ?? '',
    street = '',
    houseNumber = '',
    postcode = '',
    city = '',
    countryCode = isPhoneBelgian ? 'BE' : 'NL',
  } = useStickerRequests().data?.items[0] ?? {};
  return {
    quantity: DEFAULT_QUANTITY,
    recipientName,
    street,
    houseNumber,
    postcode,
    city,
    countryCode,
  };
}

export function useRequestStickersViewModel() {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const showToast = useToast();
  const requestStickers = useRequestStickers();
  const form = useForm({
    initialValues: useInitialValues(),
    schema,
    async onSubmit(values) {
      await requestStickers.mutateAsync(values);
      showToast(t('stickers.request.sent'));
      navigation.goBack();
    },
  });

  const {submitError} = form;
  const nextRequestAt = hasErrorCode(submitError, 'too_many_sticker_requests')
    ? String(submitError.problem.retryAt)
    : undefined;
  const hasFieldError = (
    ['recipientName', 'street', 'houseNumber', 'postcode', 'city'] as const
  ).some(form.getFieldError);
  // The field with the error may be behind the keyboard.
  const fieldErrorMessage =
    hasFieldError && form.hasSubmitted ? t('stickers.request.checkAddress') : undefined;
  return {
    form,
    nextRequestAt,
    errorMessage: nextRequestAt ? undefined : (fieldErrorMessage ?? form.submitErrorMessage),
    isOnline: useIsOnline(),
  };
}
