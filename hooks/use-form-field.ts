import { useField } from 'formik';

/** Binds a control to the form value `name`. `error` is set once the field has been touched. */
export function useFormField<Value>(name: string) {
  const [, { value, touched, error }, helpers] = useField<Value>(name);

  return {
    value,
    error: touched ? error : undefined,
    setValue: (nextValue: Value) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}
