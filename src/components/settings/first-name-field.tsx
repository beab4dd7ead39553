import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import type { TextForm } from '@/hooks/use-text-form';

export function FirstNameField({ form }: { form: TextForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      label={t('settings.firstName.label')}
      hint={t('settings.firstName.hint')}
      autoFocus
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
