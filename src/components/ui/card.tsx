import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const cardStyle = tva({ base: 'gap-3 rounded-xl border border-outline bg-card p-4' });

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cardStyle({ class: className })} {...props} />;
}
