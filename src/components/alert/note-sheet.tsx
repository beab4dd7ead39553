import { noteSchema } from '@nearhand/domain/contract/fields';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { usePreference } from '@/hooks/use-preference';
import { useRuntime } from '@/hooks/use-runtime';
import { useTextForm } from '@/hooks/use-text-form';

interface NoteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  savedNote: string;
}

/** The form outlives the sheet's content, so closing the sheet keeps the draft. */
export function NoteSheet({ savedNote, ...sheet }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveNote } = useRuntime().alert;
  const homeNote = usePreference('homeNote');
  const form = useTextForm({
    schema: noteSchema,
    savedText: savedNote,
    onSubmit: (note) => saveNote(note).then(sheet.onClose),
  });
  const draft = useWatch({ control: form.control, name: 'text' });

  const footer = (
    <Button
      label={t('alert.note.send')}
      size="large"
      isLoading={form.isSubmitting}
      onPress={form.submit}
    />
  );
  return (
    <Sheet title={t('alert.note.title')} footer={footer} {...sheet}>
      {draft.includes(homeNote) ? null : (
        <Button
          label={t('alert.note.useHomeNote')}
          icon={House}
          variant="secondary"
          onPress={() => form.resetText(`${homeNote}\n${draft}`.trim())}
        />
      )}
      <FormTextField
        form={form}
        label={t('alert.note.label')}
        hint={t('alert.note.hint')}
        multiline
      />
    </Sheet>
  );
}
