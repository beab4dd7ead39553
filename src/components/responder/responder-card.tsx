import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/use-profile';
import { useRuntime } from '@/hooks/use-runtime';
import { describeError } from '@/lib/i18n/describe-error';

import { ReadinessRow } from './readiness-row';

export function ResponderCard(): ReactElement | null {
  const { t } = useTranslation();
  const { responder } = useRuntime();
  const profile = useProfile();
  const { error, isPending, mutate } = useMutation({ mutationFn: responder.setResponding });
  if (profile === null) return null;

  return (
    <Card className="gap-0 p-0">
      <SwitchRow
        label={t('responder.switch.label')}
        description={t('responder.switch.description')}
        isOn={profile.isResponder}
        isLoading={isPending}
        onChange={mutate}
      />
      {error ? (
        <View className="px-4 pb-3">
          <FieldError message={describeError(t, error)} />
        </View>
      ) : null}
      {profile.isResponder ? <ReadinessRow profile={profile} /> : null}
    </Card>
  );
}
