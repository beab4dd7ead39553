import { signInCodeSchema } from '@nearhand/domain/contract/fields';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SubmitButton } from '@/components/ui/submit-button';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';
import { useTextForm } from '@/hooks/use-text-form';
import { describeError } from '@/lib/i18n/describe-error';

import { CodeField } from './code-field';
import { StepHeading } from './step-heading';
import { useCodeRequest } from './use-code-request';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { formatEmail } = useFormatters();
  const requestCode = useCodeRequest();
  const [resendCount, setResendCount] = useState(0);
  const form = useTextForm({
    schema: signInCodeSchema,
    onSubmit: (code) => session.signIn({ email, code }),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      form.resetText('');
      setResendCount((count) => count + 1);
    },
  });

  return (
    <>
      <StepHeading
        title={t('signIn.code.title')}
        message={t('signIn.code.message', { email: formatEmail(email) })}
      />
      {/* The cells hold their own state, so each new code remounts them. */}
      <CodeField key={resendCount} form={form} />
      {resend.isSuccess && !form.isDirty ? (
        <Notice tone="success" icon={MailCheck} message={t('signIn.code.resent')} />
      ) : null}
      {resend.isError ? <Notice message={describeError(t, resend.error)} /> : null}
      <SubmitButton form={form} label={t('signIn.code.submit')} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          label={t('signIn.code.resend')}
          variant="ghost"
          className="max-w-full"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          label={t('signIn.changeEmail')}
          variant="ghost"
          className="max-w-full"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
