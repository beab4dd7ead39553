import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function MetronomeButton({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('metronome.title')}
      icon={HeartPulse}
      variant={variant}
      onPress={() => router.navigate('/metronome')}
    />
  );
}
