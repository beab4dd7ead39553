import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { describeError } from '@/lib/i18n/describe-error';

import { Button } from './button';
import { IconCircle } from './icon-circle';
import { LiveRegion } from './live-region';
import { Spinner } from './spinner';
import { Text } from './text';
import type { Tone } from './tones';

interface StateViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** 1 on a screen that has no other title. */
  headingLevel?: 1 | 2;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that is empty, ended or unavailable. */
export function StateView({
  icon,
  tone,
  title,
  headingLevel = 2,
  message,
  action,
}: StateViewProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View className={`grow items-center justify-center gap-4 ${isNarrow ? 'py-2' : 'px-4 py-6'}`}>
      <IconCircle icon={icon} tone={tone} size={isNarrow ? 56 : 88} />
      <LiveRegion className="w-full max-w-96 gap-2">
        <Text variant="title" align="center" headingLevel={headingLevel}>
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </LiveRegion>
      {action ? <Button {...action} /> : null}
    </View>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-8">
      <Spinner size="large" />
      <Text color="muted">{t('common.loading')}</Text>
    </View>
  );
}

interface FailureViewProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function FailureView({ title, error, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <StateView
      icon={CloudOff}
      tone="warning"
      title={title}
      message={describeError(t, error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
