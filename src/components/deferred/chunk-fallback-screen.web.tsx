import { usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectCallButton } from '@/components/call/direct-call-button';
import { TestBanner } from '@/components/test-mode/test-banner';
import { Screen } from '@/components/ui/screen';
import { LoadingView, StateView } from '@/components/ui/state-view';
import { useCallTarget } from '@/hooks/use-call-target';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';
import { navigateBack } from '@/lib/navigation';

/** While signed out, nothing lies under these screens. */
const ENTRY_PATHS = ['/onboarding', '/sign-in'];

interface ChunkFallbackScreenProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Replaces a deferred screen until its chunk has loaded, and keeps the call on offer. */
export function ChunkFallbackScreen({
  hasFailed,
  onRetry,
}: ChunkFallbackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isTest } = useCallTarget();
  const isEntryScreen = ENTRY_PATHS.includes(usePathname());
  useFixOnFocus();
  return (
    <Screen
      banner={isTest ? <TestBanner /> : null}
      onBack={isEntryScreen ? undefined : navigateBack}
      footer={<DirectCallButton variant="destructive" />}
    >
      {hasFailed ? (
        <StateView
          headingLevel={1}
          icon={CloudOff}
          tone="warning"
          title={t('common.screenLoadFailed.title')}
          message={t('common.screenLoadFailed.message')}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
