import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeError } from '@/lib/i18n/describe-error';

interface TextFormOptions {
  schema: z.ZodType<string, string>;
  /** The field starts with this text, and resets to it when it changes or a submit succeeds. */
  savedText?: string;
  /** Receives the normalised text. A rejection becomes the field's error, and the input stays. */
  onSubmit: (text: string) => unknown;
}

export interface TextForm {
  control: Control<{ text: string }>;
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
  /** Replaces the input and clears its error. */
  resetText: (text: string) => void;
}

/** A form with a single text field. */
export function useTextForm({ schema, savedText = '', onSubmit }: TextFormOptions): TextForm {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: savedText },
  });
  const { isDirty, isSubmitting } = formState;

  const validateAndSubmit = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      reset();
    } catch (error) {
      // On a phone, the focus scrolls the field and its error into view.
      setError('text', { message: describeError(t, error) }, { shouldFocus: true });
    }
  });

  return {
    control,
    isDirty,
    isSubmitting,
    submit() {
      if (!isSubmitting) void validateAndSubmit();
    },
    resetText: (text) => reset({ text }),
  };
}
