import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ConfirmRequestSheet } from '@/components/ui/confirm-request-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { useRuntime } from '@/hooks/use-runtime';
import { useTextForm } from '@/hooks/use-text-form';
import { navigateBack } from '@/lib/navigation';

import { DiscardGuard } from './discard-guard';
import { useSaveAndLeave } from './use-save-and-leave';

export function TestNumberScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const savedNumber = useProfile()?.testNumber ?? '';
  const saveAndLeave = useSaveAndLeave();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const form = useTextForm({
    // The server validates the number, which keeps the numbering plans out of the bundle.
    schema: z.string(),
    savedText: savedNumber,
    onSubmit: (testNumber) => saveAndLeave({ testNumber }),
  });

  return (
    <Screen
      title={t('settings.testNumber.title')}
      onBack={navigateBack}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Text color="muted">{t('settings.testNumber.explanation')}</Text>
      <FormTextField
        form={form}
        label={t('settings.testNumber.label')}
        hint={t('settings.testNumber.hint')}
        isLeftToRight
        autoFocus={savedNumber === ''}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      {savedNumber === '' ? null : (
        <Button
          label={t('settings.testNumber.remove.action')}
          variant="destructive"
          className="mt-2"
          onPress={() => setIsRemovalOpen(true)}
        />
      )}
      {isRemovalOpen ? (
        <ConfirmRequestSheet
          title={t('settings.testNumber.remove.title')}
          message={t('settings.testNumber.remove.message')}
          confirmLabel={t('settings.testNumber.remove.confirm')}
          onConfirm={() => session.updateProfile({ testNumber: null })}
          onClose={() => setIsRemovalOpen(false)}
        />
      ) : null}
      <DiscardGuard hasUnsavedInput={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
