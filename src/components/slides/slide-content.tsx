import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Picture } from '@/components/illustrations/picture';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useWindowLayout } from '@/hooks/use-window-layout';

export interface Slide {
  scene: ReactElement;
  title: string;
  text: string;
  /** Controls or notes below the text. */
  details?: ReactNode;
  /** Lets a short window leave the picture out, to make room for `details`. */
  isSceneOptional?: boolean;
}

export function SlideContent({
  scene,
  title,
  text,
  details,
  isSceneOptional,
}: Slide): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isShort, isTall } = useWindowLayout();
  useAnnouncement(`${title}. ${text}`);

  // The picture takes the height that the text leaves, within limits.
  return (
    <View
      className={`w-full max-w-column grow self-center px-4 pb-2 ${isShort ? 'gap-3' : 'gap-5'} ${isTall ? 'pt-20' : ''}`}
    >
      {isShort && isSceneOptional ? null : (
        <View className="min-h-32 grow" style={{ maxHeight: Math.min(0.85 * width, 0.4 * height) }}>
          <Picture>{scene}</Picture>
        </View>
      )}
      <LiveRegion className={isShort ? 'gap-1' : 'gap-2'}>
        <Text variant={isShort ? 'title' : 'hero'} align="center" headingLevel={2}>
          {title}
        </Text>
        <Text variant={isShort ? 'body' : 'lead'} color="muted" align="center">
          {text}
        </Text>
      </LiveRegion>
      {details}
    </View>
  );
}
