import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { LiveRegion } from './live-region';
import { Text } from './text';

/** A browser scrolls a focused field into view, but not the error below it. */
const SCROLL_INTO_VIEW_PROPS = Platform.select<object>({
  web: { ref: (element: HTMLElement | null) => void element?.scrollIntoView({ block: 'nearest' }) },
});

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <LiveRegion id={id} role="alert" className="flex-row gap-2" {...SCROLL_INTO_VIEW_PROPS}>
      <Icon as={CircleAlert} color="warningContent" size={20} />
      <Text variant="caption" weight="semibold" color="warningContent" className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}
