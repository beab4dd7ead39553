import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { getAlertAppearance } from './alert-appearance';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface StatusStripProps {
  label: string;
  isTest: boolean;
  onPress: () => void;
}

/** A full-width strip that leads back to something that is still running. */
export function StatusStrip({ label, isTest, onPress }: StatusStripProps): ReactElement {
  const { icon, background, content: color } = getAlertAppearance(isTest);
  return (
    <Touchable
      onPress={onPress}
      className="border-t border-page web:-outline-offset-4"
      style={{ backgroundColor: useTheme().colors[background] }}
    >
      <View className="min-h-12 w-full max-w-column flex-row items-center gap-3 self-center px-4 py-1">
        <Icon as={icon} color={color} size={20} />
        <Text variant="label" color={color} className="flex-1">
          {label}
        </Text>
        <Icon as={ChevronRight} color={color} size={20} isDirectional />
      </View>
    </Touchable>
  );
}
