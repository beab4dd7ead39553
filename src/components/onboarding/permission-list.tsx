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
  isGranted?: boolean;
  children?: ReactNode;
}

function ReasonRow({ name, icon, isGranted, children }: ReasonRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`onboarding.permissions.${name}.title`);
  const grantedLabel = t('onboarding.permissions.granted');
  useAnnouncement(isGranted ? `${title}: ${grantedLabel}` : undefined);
  return (
    <View className="gap-2 p-3">
      <View aria-live="polite" className="flex-row flex-wrap items-center gap-2">
        <Icon as={icon} color="muted" size={20} />
        <Text variant="label" className="grow">
          {title}
        </Text>
        {isGranted ? <Badge label={grantedLabel} tone="success" icon={Check} /> : null}
      </View>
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

  async function requestPermission(): Promise<void> {
    await permissions.requestPermission(name);
    setHasAsked(true);
  }

  if (problem === null)
    return <ReasonRow name={name} icon={icon} isGranted={state[name] !== null} />;
  return (
    <ReasonRow name={name} icon={icon}>
      {hasAsked || problem.prompt === null ? (
        <PermissionNotice problem={problem} />
      ) : (
        <Button
          label={t(`onboarding.permissions.${name}.allow`)}
          variant="secondary"
          onPress={requestPermission}
        />
      )}
    </ReasonRow>
  );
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
