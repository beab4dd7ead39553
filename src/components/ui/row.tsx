import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowProps {
  label: string;
  /** A second line: the current value, or an explanation. */
  description?: string;
  /** Truncates a description that the row's own sheet shows in full. */
  maxDescriptionLines?: number;
  /** The language of `label`, if it is not the one on screen. */
  labelLanguage?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Stands at the trailing edge. */
  trailing?: ReactNode;
}

export function Row({
  label,
  description,
  maxDescriptionLines,
  labelLanguage,
  icon,
  isDestructive,
  trailing,
}: RowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View
      className={`min-h-14 flex-row items-center ${isNarrow ? 'gap-1 pe-2 ps-4' : 'gap-3 px-4'}`}
    >
      {icon && !isNarrow ? (
        <Icon as={icon} color={isDestructive ? 'emergencyContent' : 'muted'} />
      ) : null}
      <View className="flex-1 py-3">
        <Text
          variant="label"
          language={labelLanguage}
          color={isDestructive ? 'emergencyContent' : 'content'}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted" numberOfLines={maxDescriptionLines}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} className="rounded-xl">
      <Row trailing={<Icon as={ChevronRight} color="muted" size={20} isDirectional />} {...row} />
    </Touchable>
  );
}
