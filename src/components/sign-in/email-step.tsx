import { emailSchema } from '@nearhand/domain/contract/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SubmitButton } from '@/components/ui/submit-button';
import { useRuntime } from '@/hooks/use-runtime';
import { useTextForm } from '@/hooks/use-text-form';

import { StepHeading } from './step-heading';
import { useCodeRequest } from './use-code-request';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const hasExpired = useStore(useRuntime().session.state, (state) => state.hasExpired);
  const requestCode = useCodeRequest();
  const form = useTextForm({
    schema: emailSchema,
    savedText: initialEmail,
    async onSubmit(email) {
      await requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <>
      <StepHeading title={t('signIn.email.title')} message={t('signIn.email.message')} />
      {hasExpired ? (
        <Notice title={t('signIn.expired.title')} message={t('signIn.expired.message')} />
      ) : null}
      <FormTextField
        form={form}
        label={t('signIn.email.label')}
        isLeftToRight
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <SubmitButton form={form} label={t('signIn.email.submit')} />
    </>
  );
}
