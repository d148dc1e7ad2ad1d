import { useIsMutating } from '@tanstack/react-query';
import {
  type FormikConfig,
  type FormikHelpers,
  type FormikProps,
  FormikProvider,
  type FormikValues,
  useFormik,
  useFormikContext,
} from 'formik';
import { createContext, type ReactNode, type RefObject, use, useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormField } from '@/hooks/use-form-field';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { ScrolledSubmitCountContext } from '@/providers/form-scroll-context';
import { ApiError } from '@/services/api-error';

const GuardReleaseContext = createContext<RefObject<boolean> | undefined>(undefined);

export interface GuardControls {
  /** Turns the `UnsavedChangesGuard` off. Call it after a successful save, before navigating. */
  releaseGuard: () => void;
}

export interface FormProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema'
> {
  /** A thrown error appears beside the field that it names, or else above the `SubmitButton`. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values> & GuardControls) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

export function Form<Values extends FormikValues>({
  onSubmit,
  children,
  ...formikConfig
}: FormProps<Values>) {
  const getErrorMessage = useErrorMessage();
  const scrolledSubmitCountRef = useRef(0);
  const submissionRef = useRef<Promise<void> | null>(null);
  const isGuardReleasedRef = useRef(false);

  function releaseGuard() {
    isGuardReleasedRef.current = true;
  }

  async function submitValues(values: Values, helpers: FormikHelpers<Values>) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(values, { ...helpers, releaseGuard });
    } catch (error) {
      if (error instanceof ApiError && error.field && error.field in values) {
        helpers.setFieldError(error.field, getErrorMessage(error));
      } else {
        helpers.setStatus(getErrorMessage(error));
      }
    }
  }

  const form = useFormik<Values>({
    ...formikConfig,
    // Validating on blur would erase an error that the server reported.
    validateOnBlur: false,
    // The return key can submit again while a submission is pending; both share one request.
    onSubmit: (values, helpers) =>
      (submissionRef.current ??= submitValues(values, helpers).finally(() => {
        submissionRef.current = null;
      })),
  });

  return (
    <FormikProvider value={form}>
      <ScrolledSubmitCountContext value={scrolledSubmitCountRef}>
        <GuardReleaseContext value={isGuardReleasedRef}>
          {typeof children === 'function' ? children(form) : children}
        </GuardReleaseContext>
      </ScrolledSubmitCountContext>
    </FormikProvider>
  );
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  name: string;
}

/** A `TextField` bound to `name`. The return keys `next` and `go` move the focus and submit. */
export function FormTextField({ name, ...fieldProps }: FormTextFieldProps) {
  const { submitForm } = useFormikContext();
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const { returnKeyType } = fieldProps;

  function handleReturnKey() {
    if (returnKeyType === 'next') {
      KeyboardController.setFocusTo('next');
    } else if (returnKeyType === 'go') {
      void submitForm();
    }
  }

  return (
    <TextField
      value={value}
      error={error}
      onChangeText={setValue}
      onBlur={markTouched}
      onSubmitEditing={handleReturnKey}
      submitBehavior={returnKeyType === 'next' ? 'submit' : undefined}
      {...fieldProps}
    />
  );
}

/** Submits the form, and shows above itself why the last submission failed. */
export function SubmitButton(buttonProps: Omit<ButtonProps, 'onPress' | 'isLoading'>) {
  const form = useFormikContext();

  return (
    <>
      {typeof form.status === 'string' && (
        <Banner tone="danger" icon="alert-circle-outline" message={form.status} />
      )}
      <Button onPress={form.submitForm} isLoading={form.isSubmitting} {...buttonProps} />
    </>
  );
}

/** Asks before the screen of an edited form is closed, until `onSubmit` calls `releaseGuard`. */
export function UnsavedChangesGuard() {
  const { dirty, isSubmitting } = useFormikContext();
  const hasPendingRequest = useIsMutating() > 0;
  useUnsavedChangesGuard({
    hasUnsavedChanges: dirty,
    // `isSubmitting` is also true while `onSubmit` waits for a confirmation.
    isSaving: isSubmitting && hasPendingRequest,
    isReleasedRef: use(GuardReleaseContext),
  });
  return null;
}
