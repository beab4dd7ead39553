import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EndAction } from '@/api/incidents';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useRuntime } from '@/hooks/use-runtime';

/** Both ways to end are confirmed: a stray tap would stand down volunteers who are running. */
export function EndActions(): ReactElement {
  const { t } = useTranslation();
  const { endAlert } = useRuntime().alert;
  const [action, setAction] = useState<EndAction | null>(null);
  return (
    <View className="mt-auto flex-row flex-wrap gap-2">
      <Button
        label={t('alert.end.close.button')}
        icon={Check}
        variant="secondary"
        className="shrink grow"
        onPress={() => setAction('close')}
      />
      <Button
        label={t('alert.end.cancel.button')}
        variant="destructive"
        className="shrink grow"
        onPress={() => setAction('cancel')}
      />
      {action ? (
        <ConfirmSheet
          isOpen
          title={t(`alert.end.${action}.title`)}
          message={t(`alert.end.${action}.message`)}
          confirmLabel={t(`alert.end.${action}.confirm`)}
          confirmVariant={action === 'close' ? 'primary' : 'emergency'}
          dismissLabel={t('alert.end.keep')}
          onConfirm={() => endAlert(action)}
          onClose={() => setAction(null)}
        />
      ) : null}
    </View>
  );
}
