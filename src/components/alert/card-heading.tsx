import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

interface CardHeadingProps {
  icon: LucideIcon;
  title: string;
  isBusy: boolean;
}

export function CardHeading({ icon, title, isBusy }: CardHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon as={icon} color="muted" size={16} />
      <Text variant="caption" weight="semibold" color="muted" headingLevel={2} className="flex-1">
        {title}
      </Text>
      {isBusy ? <Spinner /> : null}
    </View>
  );
}
