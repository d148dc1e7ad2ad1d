import { type FormikValues, useFormikContext } from 'formik';
import { useEffect, useState } from 'react';

import { Sheet, type SheetProps } from '@/components/ui/sheet';

import { Form, type FormProps } from './form';

type FormSheetProps<Values> = FormProps<Values> &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'titleAccessory' | 'hasUnsavedChanges'>;

/** A `Form` in a `Sheet`. It starts from `initialValues` each time, and asks before discarding. */
export function FormSheet<Values extends FormikValues>({
  isOpen,
  onClose,
  title,
  titleAccessory,
  hasUnsavedChanges,
  children,
  ...formProps
}: FormSheetProps<Values>) {
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      titleAccessory={titleAccessory}
      hasUnsavedChanges={isDirty || hasUnsavedChanges}
    >
      <Form {...formProps}>
        {(form) => (
          <>
            <DirtyStateObserver onChange={setIsDirty} />
            {typeof children === 'function' ? children(form) : children}
          </>
        )}
      </Form>
    </Sheet>
  );
}

function DirtyStateObserver({ onChange }: { onChange: (isDirty: boolean) => void }) {
  const { dirty } = useFormikContext();
  useEffect(() => onChange(dirty), [dirty, onChange]);
  return null;
}
