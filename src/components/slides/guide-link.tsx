import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/illustrations/picture';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWindowLayout } from '@/hooks/use-window-layout';

interface GuideLinkProps {
  href: Href;
  scene: ReactElement;
  title: string;
  summary: string;
}

/** A list row that opens a set of slides. */
export function GuideLink({ href, scene, title, summary }: GuideLinkProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      className="flex-row items-center gap-3 rounded-xl p-2"
    >
      <View className={`flex-1 gap-3 ${isNarrow ? 'p-1' : 'flex-row items-center'}`}>
        <View className="h-[66px] w-[88px]">
          <Picture>{scene}</Picture>
        </View>
        <View className="shrink">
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
