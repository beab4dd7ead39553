import { firstNameSchema } from '@nearhand/domain/contract/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstNameField } from '@/components/settings/first-name-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useRuntime } from '@/hooks/use-runtime';
import { useTextForm } from '@/hooks/use-text-form';

import { StepHeading } from './step-heading';

export function NameStep(): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useTextForm({
    schema: firstNameSchema,
    onSubmit: (firstName) => session.updateProfile({ firstName }),
  });

  return (
    <>
      <StepHeading title={t('signIn.name.title')} message={t('signIn.name.message')} />
      <FirstNameField form={form} />
      <SubmitButton form={form} label={t('signIn.name.submit')} />
    </>
  );
}
