import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Text } from './text';

interface RowGroupProps {
  title?: string;
  /** Rows, which are separated by lines. */
  children: ReactNode;
}

export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="heading" headingLevel={2} className="mt-2">
          {title}
        </Text>
      ) : null}
      <Card className="gap-0 p-0">
        {rows.map((row, index) => (
          <View key={row.key} className={index === 0 ? '' : 'border-t border-outline'}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
