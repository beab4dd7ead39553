import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDirectional?: boolean;
}

export function IconButton({ icon, label, onPress, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full"
    >
      <Icon as={icon} {...iconProps} />
    </Touchable>
  );
}
