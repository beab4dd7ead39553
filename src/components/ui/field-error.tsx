import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { LiveRegion } from './live-region';
import { Text } from './text';

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <LiveRegion id={id} role="alert" className="flex-row gap-2">
      <Icon as={CircleAlert} color="warningContent" size={20} />
      <Text variant="caption" weight="semibold" color="warningContent" className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}
