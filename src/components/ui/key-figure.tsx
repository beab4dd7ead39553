import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** A label over a large value. */
export function KeyFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="shrink grow">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}
