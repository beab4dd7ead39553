import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { Touchable } from './touchable';

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, trailing, ...row }: RadioRowProps): ReactElement {
  const indicator = (
    <View className="flex-row items-center gap-3">
      {trailing}
      <Icon as={isSelected ? CircleCheck : Circle} color={isSelected ? 'content' : 'control'} />
    </View>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`rounded-xl ${isSelected ? 'bg-subtle' : 'bg-transparent'}`}
    >
      <Row trailing={indicator} {...row} />
    </Touchable>
  );
}
