import Joi from 'joi';
import {useState} from 'react';
import {useToast} from 'components/Toast';
import {BUZZ_LIMITS, useBuzzAllowance, useSendBuzz} from 'data/queries/inbox';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {
  type BuzzDraft,
  type Contacts,
  createDraft,
  createRequestBody,
  includesAll,
  retainContactIds,
} from './buzzDraft';

const LOW_ALLOWANCE_COUNT = 5;

const schema = Joi.object({message: createTextField(BUZZ_LIMITS.message)});

export function useNewBuzzViewModel(
  contacts: Contacts,
  initialLocation: BuzzDraft['location'] | undefined,
) {
  const params = useRouteParams<'NewBuzz'>() ?? {};
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const sendBuzz = useSendBuzz();
  const remainingCount = useBuzzAllowance().data?.remainingCount ?? BUZZ_LIMITS.maxDailyCount;
  const [initialValues] = useState(() => {
    const draft = createDraft(params, contacts, Date.now());
    return {...draft, location: initialLocation ?? draft.location};
  });
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(draft) {
      await sendBuzz.mutateAsync(createRequestBody(draft, contacts));
      showToast(t('buzz.new.sent'));
      if (params.locationId) {
        navigation.goBack();
      } else {
        navigation.popTo('Tabs', {screen: 'Buzz', params: {segment: 'inbox'}});
      }
    },
  });
  const recipientIds = retainContactIds(form.values.recipientIds, contacts);
  const hasTooManyRecipients = recipientIds.length > BUZZ_LIMITS.maxRecipientCount;

  return {
    form,
    recipientIds,
    hasTooManyRecipients,
    /** Undefined while many Buzzes are left. */
    lowAllowanceCount: remainingCount <= LOW_ALLOWANCE_COUNT ? remainingCount : undefined,
    canSend: isOnline && remainingCount > 0 && recipientIds.length > 0 && !hasTooManyRecipients,
    toggleGroup({id: groupId, memberIds}: Contacts['groups'][number]) {
      const otherIds = recipientIds.filter(id => !memberIds.includes(id));
      form.setValues(
        includesAll(recipientIds, memberIds)
          ? {recipientIds: otherIds, groupId: null}
          : {recipientIds: [...otherIds, ...memberIds], groupId},
      );
    },
  };
}
