import {type RefObject, useRef} from 'react';
import {Platform, type TextInput, View} from 'react-native';
import {SegmentedControl} from 'components/SegmentedControl';
import {TextField} from 'components/TextField';
import type {Schemas} from 'data/api';
import type {Form} from 'forms/useForm';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {splitAddressLine} from './splitAddressLine';
import {useStyles} from './styles';

function createNextKeyProps(nextInput: RefObject<TextInput | null>) {
  return {
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInput.current?.focus(),
  } as const;
}

export function AddressFields({form}: {form: Form<Schemas['NewStickerRequest']>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const streetInput = useRef<TextInput>(null);
  const houseNumberInput = useRef<TextInput>(null);
  const postcodeInput = useRef<TextInput>(null);
  const cityInput = useRef<TextInput>(null);
  const isDutch = form.values.countryCode === 'NL';
  const isStacked = isLargeText || (['houseNumber', 'postcode'] as const).some(form.getFieldError);

  /** Autofill and pasting put the street and the house number into the empty street field at once. */
  function changeStreet(street: string) {
    const isEmpty = form.values.street === '' && form.values.houseNumber === '';
    form.setValues((isEmpty && splitAddressLine(street)) || {street});
  }

  return (
    <>
      <SegmentedControl
        label={t('location.form.country')}
        options={[
          {value: 'NL', label: t('common.countries.NL')},
          {value: 'BE', label: t('common.countries.BE')},
        ]}
        value={form.values.countryCode}
        onChange={countryCode => form.setValues({countryCode})}
      />
      <TextField
        label={t('stickers.request.recipientName')}
        autoComplete="name"
        autoCapitalize="words"
        {...createNextKeyProps(streetInput)}
        {...form.getFieldProps('recipientName')}
      />
      <TextField
        ref={streetInput}
        label={t('stickers.request.street')}
        autoComplete="address-line1"
        autoCapitalize="words"
        {...createNextKeyProps(houseNumberInput)}
        {...form.getFieldProps('street')}
        onChangeText={changeStreet}
      />
      <View style={isStacked ? styles.stackedFields : styles.adjacentFields}>
        <TextField
          ref={houseNumberInput}
          label={t('stickers.request.houseNumber')}
          autoComplete="address-line2"
          autoCapitalize="none"
          containerStyle={!isStacked && styles.adjacentField}
          {...createNextKeyProps(postcodeInput)}
          {...form.getFieldProps('houseNumber')}
        />
        <TextField
          ref={postcodeInput}
          label={t('location.form.postcode')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          inputMode={isDutch ? 'text' : 'numeric'}
          placeholder={isDutch ? '1073 CZ' : '9000'}
          containerStyle={!isStacked && styles.adjacentField}
          {...createNextKeyProps(cityInput)}
          {...form.getFieldProps('postcode')}
        />
      </View>
      <TextField
        ref={cityInput}
        label={t('location.form.city')}
        autoComplete={Platform.select({android: 'postal-address-locality'} as const)}
        textContentType="addressCity"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getFieldProps('city')}
      />
    </>
  );
}
