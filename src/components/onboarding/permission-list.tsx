import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PermissionNotice } from '@/components/permissions/permission-notice';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/hooks/use-runtime';
import { findLocationProblem, findNotificationProblem } from '@/stores/permission-problems';

const PERMISSIONS = {
  location: { icon: MapPin, findProblem: findLocationProblem },
  notifications: { icon: Bell, findProblem: findNotificationProblem },
};

interface ReasonRowProps {
  name: keyof typeof PERMISSIONS | 'telephony';
  icon: LucideIcon;
  /** Stands at the trailing edge of the title. */
  status?: ReactNode;
  children?: ReactNode;
}

function ReasonRow({ name, icon, status, children }: ReasonRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 p-3">
      <LiveRegion className="flex-row flex-wrap items-center gap-2">
        <Icon as={icon} color="muted" size={20} />
        <Text variant="label" className="grow">
          {t(`onboarding.permissions.${name}.title`)}
        </Text>
        {status}
      </LiveRegion>
      <Text variant="caption" color="muted">
        {t(`onboarding.permissions.${name}.reason`)}
      </Text>
      {children}
    </View>
  );
}

function PermissionRow({ name }: { name: keyof typeof PERMISSIONS }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime();
  const state = useStore(permissions.state);
  // After a first refusal Android may ask again, so the status alone does not show the refusal.
  const [hasAsked, setHasAsked] = useState(false);
  const { icon, findProblem } = PERMISSIONS[name];
  const problem = findProblem(state);
  const isGranted = state[name] !== null && problem === null;
  const grantedLabel = t('onboarding.permissions.granted');
  useAnnouncement(hasAsked && isGranted ? grantedLabel : undefined);

  async function requestPermission(): Promise<void> {
    await permissions.requestPermission(name);
    setHasAsked(true);
  }

  if (problem === null) {
    const badge = <Badge label={grantedLabel} tone="success" icon={Check} />;
    return <ReasonRow name={name} icon={icon} status={isGranted ? badge : null} />;
  }
  if (hasAsked || problem.prompt === null) {
    return (
      <ReasonRow name={name} icon={icon}>
        <PermissionNotice problem={problem} />
      </ReasonRow>
    );
  }
  const allowButton = (
    <Button
      label={t('permissions.allow')}
      accessibilityLabel={t(`onboarding.permissions.${name}.allow`)}
      variant="secondary"
      onPress={requestPermission}
    />
  );
  return <ReasonRow name={name} icon={icon} status={allowButton} />;
}

export function PermissionList(): ReactElement {
  return (
    <RowGroup>
      <PermissionRow name="location" />
      <PermissionRow name="notifications" />
      <ReasonRow name="telephony" icon={Phone} />
    </RowGroup>
  );
}
