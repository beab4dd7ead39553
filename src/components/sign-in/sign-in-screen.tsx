import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Wordmark } from '@/components/brand/wordmark';
import { SignedOutActions } from '@/components/call/signed-out-actions';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { LanguageButton } from './language-button';
import { NameStep } from './name-step';

function CurrentStep(): ReactElement {
  const profile = useProfile();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  if (profile?.firstName === null) return <NameStep />;
  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}

/** The root navigator leaves this screen once the profile has a first name. */
export function SignInScreen(): ReactElement {
  return (
    <Screen headerAction={<LanguageButton />} footer={<SignedOutActions />}>
      <View className="w-full max-w-[420px] grow justify-center gap-3 self-center">
        <View className="items-center pb-3">
          <Wordmark size="large" />
        </View>
        <CurrentStep />
      </View>
    </Screen>
  );
}
