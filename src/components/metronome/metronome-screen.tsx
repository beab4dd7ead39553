import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DispatcherReminder } from '@/components/first-aid/dispatcher-reminder';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMetronome } from '@/hooks/use-metronome';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { navigateBack } from '@/lib/navigation';
import { BEATS_PER_MINUTE } from '@/stores/metronome';

import { BeatDial } from './beat-dial';

export function MetronomeScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ mode?: string }>();
  const metronome = useMetronome(parameters.mode === 'withBreaths' ? 'withBreaths' : 'continuous');
  const { mode, isMuted, phase, compressionCount } = useStore(metronome.state);
  const isStopped = phase === 'stopped';
  const status = t(`metronome.phase.${phase}`);
  useAnnouncement(status, { onlyOnChange: true });
  useScreenAwake();

  const muteButton = (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'metronome.unmute' : 'metronome.mute')}
      className="-me-3"
      onPress={() => metronome.setMuted(!isMuted)}
    />
  );
  const footer = (
    <>
      <SegmentedControl
        label={t('metronome.mode.label')}
        options={[
          { value: 'continuous', label: t('metronome.mode.continuous') },
          { value: 'withBreaths', label: t('metronome.mode.withBreaths') },
        ]}
        value={mode}
        onChange={metronome.setMode}
      />
      <Button
        label={t(isStopped ? 'metronome.start' : 'metronome.stop')}
        icon={isStopped ? Play : Square}
        size="large"
        className="mt-1 min-h-20"
        onPress={isStopped ? metronome.start : metronome.stop}
      />
    </>
  );

  return (
    <Screen
      banner={<DispatcherReminder />}
      title={t('metronome.title')}
      onBack={navigateBack}
      headerAction={muteButton}
      footer={footer}
    >
      <View className="grow items-center justify-evenly gap-3">
        <BeatDial mode={mode} phase={phase} compressionCount={compressionCount} />
        <View>
          <Text role="status" aria-live="polite" variant="title" align="center">
            {status}
          </Text>
          <Text color="muted" align="center">
            {t('metronome.rate', { rate: BEATS_PER_MINUTE })}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
