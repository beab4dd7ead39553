import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextForm } from '@/hooks/use-text-form';
import { describeFieldError } from '@/lib/i18n/describe-error';

import { TextField } from './text-field';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  form: TextForm;
}

/** The field of a `useTextForm` form. On a single line, the return key submits. */
export function FormTextField({ form, ...props }: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={form.submit}
      submitBehavior={props.multiline ? 'newline' : 'submit'}
      errorMessage={describeFieldError(t, fieldState.error)}
      {...props}
    />
  );
}
