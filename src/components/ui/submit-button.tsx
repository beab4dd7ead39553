import type { ComponentProps, ReactElement } from 'react';

import type { TextForm } from '@/hooks/use-text-form';

import { Button } from './button';

interface SubmitButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  form: TextForm;
}

export function SubmitButton({ form, ...props }: SubmitButtonProps): ReactElement {
  return <Button size="large" isLoading={form.isSubmitting} onPress={form.submit} {...props} />;
}
