import {type FormikErrors, type FormikValues, useFormik} from 'formik';
import type Joi from 'joi';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {ApiError} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {type MessageKey, type Translate, useTranslation} from 'i18n';

interface FormOptions<Values> {
  initialValues: Values;
  /** The name of a `pattern()` rule is the key of its message. */
  schema: Joi.ObjectSchema;
  /** Receives the values as the schema converts them. A rejection is shown, and the input stays. */
  onSubmit(values: Values): Promise<unknown>;
}

function translateIssue(t: Translate, {type, context}: Joi.ValidationErrorItem): string {
  switch (type) {
    case 'any.required':
    case 'string.empty':
      return t('common.validation.required');
    case 'string.min':
      return t('common.validation.tooShort', {limit: context?.limit});
    case 'string.max':
      return t('common.validation.tooLong', {limit: context?.limit});
    case 'string.pattern.name':
      return (t as (key: MessageKey) => string)(context?.name);
    default:
      return t('common.validation.invalid');
  }
}

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

/** Formik with Joi validation, messages in the player's language, and the server's field errors at their fields. */
export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values>) {
  const {t, language} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [submitError, setSubmitError] = useState<unknown>();
  const validateValues = (values: Values) =>
    schema.validate(values, {abortEarly: false, allowUnknown: true});

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = validateValues(values).error?.details ?? [];
      return Object.fromEntries(
        issues.reverse().map(issue => [issue.path[0], translateIssue(t, issue)]),
      );
    },
    async onSubmit(values, {setErrors}) {
      setSubmitError(undefined);
      try {
        await onSubmit(validateValues(values).value);
      } catch (error) {
        const fieldErrors =
          error instanceof ApiError
            ? error.problem.errors?.filter(({field}) => field in values)
            : undefined;
        if (fieldErrors?.length) {
          const entries = fieldErrors.map(({field}) => [field, t('common.validation.invalid')]);
          setErrors(Object.fromEntries(entries) as FormikErrors<Values>);
        } else {
          setSubmitError(error);
        }
      }
    },
  });

  /** In the order in which the fields mounted. */
  const inputs = useRef(new Map<string, TextInput | null>());
  const focusFirstInvalidField = useEffectEvent(() =>
    [...inputs.current].find(([name]) => formik.errors[name])?.[1]?.focus(),
  );
  useEffect(() => {
    if (formik.submitCount > 0 && !formik.isSubmitting) {
      focusFirstInvalidField();
    }
  }, [formik.isSubmitting, formik.submitCount]);

  // Formik holds the errors as text, so another language needs another validation.
  const translateErrors = useEffectEvent(() => formik.isValid || formik.validateForm());
  useEffect(() => void translateErrors(), [language]);

  function getFieldError(name: keyof Values & string): string | undefined {
    const {touched, error} = formik.getFieldMeta(name);
    return touched ? error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    hasSubmitted: formik.submitCount > 0,
    submitError,
    submitErrorMessage: submitError === undefined ? undefined : getErrorMessage(submitError),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    reset: formik.resetForm,
    setValues: (values: Partial<Values>) =>
      void formik.setValues(current => ({...current, ...values})),
    getFieldError,
    /** The props of a `TextField`. */
    getFieldProps: (name: TextFieldName<Values>) => ({
      formRef: (input: TextInput | null) => void inputs.current.set(name, input),
      value: formik.values[name] as string,
      error: getFieldError(name),
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      // An empty field that the player only passed through gets its error on submit.
      // Validating here would remove the server's errors.
      onBlur: () => void (formik.values[name] && formik.setFieldTouched(name, true, false)),
    }),
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values>>;
