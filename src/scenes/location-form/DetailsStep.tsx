import {useRef} from 'react';
import {type TextInput, View} from 'react-native';
import {Banner, ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stepper} from 'components/Stepper';
import {SwitchRow} from 'components/SwitchRow';
import {TextField} from 'components/TextField';
import {LOCATION_LIMITS} from 'forms/locationLimits';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import type {LocationFormViewModel} from './useLocationFormViewModel';

const COUNTRY_CODES = ['NL', 'BE'] as const;
const SURFACES = ['gravel', 'sand', 'other'] as const;

export function DetailsStep({viewModel}: {viewModel: LocationFormViewModel}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const addressInput = useRef<TextInput>(null);
  const postcodeInput = useRef<TextInput>(null);
  const cityInput = useRef<TextInput>(null);
  const {existing, form, pin, position, prefilledCountryCode, isOnline} = viewModel;
  const {countryCode, courtCount, surface, isClub} = form.values;
  const postcodeProps = form.getFieldProps('postcode');
  const isDutchPostcodeWithoutLetters =
    countryCode === 'NL' && /^[1-9]\d{3}$/.test(postcodeProps.value.trim());
  const isStacked = isLargeText || postcodeProps.error !== undefined;
  return (
    <Screen
      header={
        <Header
          title={existing ? t('location.edit') : t('location.form.registerTitle')}
          detail={t('location.form.step', {step: 1})}
        />
      }
      footer={
        <>
          <OfflineBanner message={t('location.form.offline')} />
          <ErrorBanner message={form.submitErrorMessage} />
          <Button
            label={t('location.form.next')}
            icon="arrow-forward"
            iconPosition="end"
            isDisabled={!isOnline}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <TextField
        label={t('location.form.name')}
        placeholder={t('location.form.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressInput.current?.focus()}
        {...form.getFieldProps('name')}
      />

      {!existing?.clubId && (
        <ListCard>
          <Stepper
            label={t('location.form.courtCount')}
            value={courtCount}
            min={LOCATION_LIMITS.courtCount.minimum}
            max={LOCATION_LIMITS.courtCount.maximum}
            onChange={value => form.setValues({courtCount: value})}
          />
        </ListCard>
      )}

      <SectionHeader title={t('location.form.addressHeading')} />
      {pin.isAtPosition ? (
        <Banner
          tone="success"
          icon="locate"
          message={
            prefilledCountryCode
              ? t(`location.form.addressPrefilled.${prefilledCountryCode}`)
              : t('location.form.positionUsed')
          }
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="locate"
          label={t('location.form.useMyPosition')}
          isLoading={position.isLocating}
          onPress={viewModel.placePinAtPosition}
        />
      )}
      <SegmentedControl
        label={t('location.form.country')}
        options={COUNTRY_CODES.map(value => ({value, label: t(`common.countries.${value}`)}))}
        value={countryCode}
        onChange={value => form.setValues({countryCode: value})}
      />
      <TextField
        ref={addressInput}
        label={t('location.form.address')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => postcodeInput.current?.focus()}
        {...form.getFieldProps('address')}
      />
      <View style={isStacked ? styles.fieldColumn : styles.fieldRow}>
        <TextField
          ref={postcodeInput}
          label={t('location.form.postcode')}
          placeholder={countryCode === 'NL' ? '1073 CZ' : '9000'}
          inputMode={countryCode === 'NL' ? 'text' : 'numeric'}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => cityInput.current?.focus()}
          containerStyle={!isStacked && styles.postcode}
          {...postcodeProps}
          error={
            postcodeProps.error && isDutchPostcodeWithoutLetters
              ? t('location.form.postcodeLetters')
              : postcodeProps.error
          }
        />
        <TextField
          ref={cityInput}
          label={t('location.form.city')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          containerStyle={!isStacked && styles.fill}
          {...form.getFieldProps('city')}
        />
      </View>

      <SectionHeader title={t('location.form.courtsHeading')} />
      <SegmentedControl
        label={t('location.form.surface')}
        options={SURFACES.map(value => ({value, label: t(`location.surfaces.${value}`)}))}
        value={surface}
        onChange={value => form.setValues({surface: value})}
      />
      {existing?.clubId ? (
        <Banner
          tone="neutral"
          icon="information-circle"
          message={t('location.errors.courts_managed_by_club')}
        />
      ) : (
        <ListCard>
          <SwitchRow
            title={t('location.form.isClub')}
            subtitle={t('location.form.isClubHint')}
            value={isClub}
            onChange={value => form.setValues({isClub: value})}
          />
        </ListCard>
      )}
    </Screen>
  );
}
