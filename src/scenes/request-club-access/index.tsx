import {ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {DiscardGuard} from 'components/DiscardGuard';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {LocationPickerSheet} from 'components/LocationPicker';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {FieldError, TextField} from 'components/TextField';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRequestClubAccessViewModel} from './useRequestClubAccessViewModel';

export function RequestClubAccessScene() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {form, location, isPickerVisible, setIsPickerVisible, selectLocation, registerLocation} =
    useRequestClubAccessViewModel();
  return (
    <Screen
      header={<Header title={t('club.access.request')} />}
      footer={
        <>
          <OfflineBanner message={t('club.offline')} />
          <ErrorBanner message={form.submitErrorMessage} />
          <Button
            label={t('club.access.send')}
            isDisabled={!isOnline}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <Text color="textMuted">{t('club.access.intro')}</Text>
      <Text variant="label">{t('club.access.location')}</Text>
      <ListCard>
        <ListRow
          icon="location"
          title={location?.name ?? t('club.access.chooseLocation')}
          subtitle={location?.city}
          onPress={() => setIsPickerVisible(true)}
        />
        {!location && (
          <ListRow
            icon="add"
            title={t('club.access.registerLocation')}
            onPress={registerLocation}
          />
        )}
      </ListCard>
      <FieldError message={form.getFieldError('locationId') && t('club.access.locationRequired')} />
      <TextField
        label={t('club.name')}
        autoCapitalize="words"
        {...form.getFieldProps('clubName')}
      />
      <TextField
        label={t('club.access.role')}
        hint={t('club.access.roleHint')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('role')}
      />
      <LocationPickerSheet
        isVisible={isPickerVisible}
        title={t('club.access.location')}
        onSelect={selectLocation}
        onClose={() => setIsPickerVisible(false)}
      />
      <DiscardGuard isActive={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
