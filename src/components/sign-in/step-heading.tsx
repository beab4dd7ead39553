import type { ReactElement } from 'react';

import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <LiveRegion className="gap-1 pb-1">
      <Text variant="title" align="center" headingLevel={1}>
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </LiveRegion>
  );
}
