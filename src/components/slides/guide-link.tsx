import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Picture } from '@/components/illustrations/picture';
import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

/** With less room than this per unit of font scale, the text moves below the picture. */
const MIN_TEXT_WIDTH = 112;

interface GuideLinkProps {
  href: Href;
  scene: ReactElement;
  title: string;
  summary: string;
}

/** A list row that opens a set of slides. */
export function GuideLink({ href, scene, title, summary }: GuideLinkProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      className="flex-row items-center gap-3 rounded-xl p-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-3">
        <View className="h-[66px] w-[88px]">
          <Picture>{scene}</Picture>
        </View>
        <View
          className="flex-1 web:basis-[7rem]"
          style={{ minWidth: MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
        >
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
      </View>
      <Icon as={ChevronRight} color="muted" size={20} isDirectional />
    </Touchable>
  );
}
