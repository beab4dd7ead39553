import { noteSchema } from '@nearhand/domain/contract/fields';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { usePreference } from '@/hooks/use-preference';
import { useRuntime } from '@/hooks/use-runtime';
import { describeError, describeFieldError } from '@/lib/i18n/describe-error';

interface NoteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  savedNote: string;
}

/** The draft outlives the sheet's content, so closing the sheet keeps it. */
export function NoteSheet({ savedNote, ...sheet }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveNote } = useRuntime().alert;
  const homeNote = usePreference('homeNote');
  // Not `useTextForm`: react-hook-form is in the deferred chunk, and an alert waits for no chunk.
  const [draft, setDraft] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [sendErrorMessage, setSendErrorMessage] = useState<string>();
  const text = draft ?? savedNote;
  const parsedNote = noteSchema.safeParse(text);

  async function sendNote(): Promise<void> {
    if (!parsedNote.success) return;
    setIsSending(true);
    setSendErrorMessage(undefined);
    try {
      await saveNote(parsedNote.data);
      setDraft(null);
      sheet.onClose();
    } catch (error) {
      setSendErrorMessage(describeError(t, error));
    }
    setIsSending(false);
  }

  const footer = (
    <Button label={t('alert.note.send')} size="large" isLoading={isSending} onPress={sendNote} />
  );
  return (
    <Sheet title={t('alert.note.title')} footer={footer} {...sheet}>
      {text.includes(homeNote) ? null : (
        <Button
          label={t('alert.note.useHomeNote')}
          icon={DoorOpen}
          variant="secondary"
          onPress={() => setDraft(`${homeNote}\n${text}`.trim())}
        />
      )}
      <TextField
        label={t('alert.note.label')}
        hint={t('alert.note.hint')}
        errorMessage={describeFieldError(t, parsedNote.error?.issues[0]) ?? sendErrorMessage}
        value={text}
        onChangeText={setDraft}
        multiline
      />
    </Sheet>
  );
}
