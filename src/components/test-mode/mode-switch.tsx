import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMode } from '@/hooks/use-mode';
import { useRunningAlertMode } from '@/hooks/use-running-alert';
import { useRuntime } from '@/hooks/use-runtime';

export function ModeSwitch(): ReactElement {
  const { t } = useTranslation();
  const { switchMode } = useRuntime().mode;
  const mode = useMode();
  const isLocked = useRunningAlertMode() === 'real';
  return (
    <SegmentedControl
      label={t('home.mode.label')}
      options={[
        { value: 'real', label: t('home.mode.real') },
        {
          value: 'test',
          label: t('home.mode.test'),
          color: 'test',
          icon: isLocked ? Lock : undefined,
        },
      ]}
      value={mode}
      onChange={switchMode}
      isDisabled={isLocked}
    />
  );
}
