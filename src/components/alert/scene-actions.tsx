import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { RunningAlert } from '@/stores/alert/running-alert';

import { NoteSheet } from './note-sheet';

/** What the caller can do while help is on its way. */
export function SceneActions({ alert: { incident } }: { alert: RunningAlert }): ReactElement {
  const { t } = useTranslation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const note = incident?.note ?? '';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('alert.firstAid')}
          icon={BriefcaseMedical}
          className="shrink grow"
          onPress={() => router.navigate('/first-aid')}
        />
        {incident ? (
          <Button
            label={t(note === '' ? 'alert.note.add' : 'alert.note.edit')}
            icon={PencilLine}
            variant="secondary"
            className="shrink grow"
            onPress={() => setIsNoteOpen(true)}
          />
        ) : null}
      </View>
      {note === '' ? null : (
        <Text variant="caption" color="muted">
          {t('alert.note.current', { note })}
        </Text>
      )}
      {incident ? (
        <NoteSheet isOpen={isNoteOpen} onClose={() => setIsNoteOpen(false)} savedNote={note} />
      ) : null}
    </View>
  );
}
