import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { LinkRow, type RowProps } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { type TextForm, useTextForm } from '@/hooks/use-text-form';

import { RowNotice } from './row-notice';

interface EditableTextRowProps extends RowProps {
  Field: ComponentType<{ form: TextForm }>;
  schema: z.ZodType<string, string>;
  savedText: string;
  onSave: (text: string) => unknown;
}

/** A row that edits its text in a sheet. The form outlives the sheet, so closing keeps the draft. */
export function EditableTextRow({
  Field,
  schema,
  savedText,
  onSave,
  ...row
}: EditableTextRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useTextForm({
    schema,
    savedText,
    async onSubmit(text) {
      await onSave(text);
      setIsSheetOpen(false);
    },
  });
  const hasHiddenDraft = form.isDirty && !form.isSubmitting && !isSheetOpen;

  return (
    <>
      <LinkRow onPress={() => setIsSheetOpen(true)} {...row} />
      {hasHiddenDraft ? <RowNotice message={t('settings.unsavedInput')} /> : null}
      <Sheet
        title={row.label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<SubmitButton form={form} label={t('common.save')} />}
      >
        <Field form={form} />
      </Sheet>
    </>
  );
}
