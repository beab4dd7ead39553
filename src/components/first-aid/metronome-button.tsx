import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { MetronomeMode } from '@/stores/metronome';

interface MetronomeButtonProps {
  mode: MetronomeMode;
  variant: 'primary' | 'secondary';
}

export function MetronomeButton({ mode, variant }: MetronomeButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('metronome.title')}
      icon={HeartPulse}
      variant={variant}
      onPress={() => router.navigate({ pathname: '/metronome', params: { mode } })}
    />
  );
}
