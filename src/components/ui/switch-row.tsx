import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Shows a spinner in the thumb and ignores presses. */
  isLoading?: boolean;
}

/** The whole row is the switch, which gives a larger target than the platform's control. */
export function SwitchRow({
  isOn,
  onChange,
  isLoading = false,
  ...row
}: SwitchRowProps): ReactElement {
  const track = (
    <View
      className={`h-8 w-14 justify-center rounded-full px-1 ${isOn ? 'items-end bg-success' : 'items-start bg-control'}`}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-onSuccess">
        {isLoading ? <Spinner color="success" /> : null}
        {isOn && !isLoading ? <Icon as={Check} color="success" size={16} /> : null}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onChange(!isOn)}
      className="rounded-xl"
    >
      <Row trailing={track} {...row} />
    </Touchable>
  );
}
