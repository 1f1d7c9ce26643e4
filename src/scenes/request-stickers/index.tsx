import {Banner, ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {DiscardGuard} from 'components/DiscardGuard';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Stepper} from 'components/Stepper';
import {StickerLimitBanner} from 'components/StickerLimitBanner';
import {useTranslation} from 'i18n';
import {AddressFields} from './AddressFields';
import {REQUEST_LIMITS} from './limits';
import {useRequestStickersViewModel} from './useRequestStickersViewModel';

export function RequestStickersScene() {
  const {t} = useTranslation();
  const {form, nextRequestAt, errorMessage, isOnline} = useRequestStickersViewModel();
  return (
    <Screen
      header={<Header title={t('stickers.request.title')} />}
      footer={
        <>
          <OfflineBanner message={t('stickers.request.offline')} />
          <StickerLimitBanner nextRequestAt={nextRequestAt} />
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('stickers.request.submit')}
            isDisabled={!isOnline}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <ListCard>
        <Stepper
          label={t('stickers.request.quantity')}
          value={form.values.quantity}
          min={REQUEST_LIMITS.quantity.minimum}
          max={REQUEST_LIMITS.quantity.maximum}
          onChange={quantity => form.setValues({quantity})}
        />
      </ListCard>
      <Banner tone="success" icon="gift" message={t('stickers.request.terms')} />
      <SectionHeader title={t('stickers.request.address')} />
      <AddressFields form={form} />
      <DiscardGuard isActive={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
