import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View id={id} role="alert" aria-live="polite" className="flex-row gap-2">
      <Icon as={CircleAlert} color="warningContent" size={20} />
      <Text variant="caption" weight="semibold" color="warningContent" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
