import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { IconCircle } from './icon-circle';
import { Text } from './text';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  /** A button. It wraps below a label that is too long to share the line. */
  children: ReactNode;
}

export function ActionRow({ icon, label, children }: ActionRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 px-3 py-2">
      <View className="max-w-full grow flex-row items-center gap-3 py-1">
        {isNarrow ? null : <IconCircle icon={icon} size={36} />}
        <Text variant="label">{label}</Text>
      </View>
      {children}
    </View>
  );
}
