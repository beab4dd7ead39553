import { noteSchema } from '@nearhand/domain/contract/fields';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { usePreference } from '@/hooks/use-preference';
import { useRuntime } from '@/hooks/use-runtime';
import type { TextForm } from '@/hooks/use-text-form';

import { EditableTextRow } from './editable-text-row';

function HomeNoteField({ form }: { form: TextForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      label={t('settings.homeNote.label')}
      hint={t('settings.homeNote.hint')}
      multiline
      autoFocus
    />
  );
}

export function HomeNoteRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const savedNote = usePreference('homeNote');
  return (
    <EditableTextRow
      icon={DoorOpen}
      label={t('settings.homeNote.title')}
      description={savedNote === '' ? t('settings.homeNote.empty') : savedNote}
      maxDescriptionLines={2}
      Field={HomeNoteField}
      schema={noteSchema}
      savedText={savedNote}
      onSave={(homeNote) => preferences.updatePreferences({ homeNote })}
    />
  );
}
