import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Touchable } from './touchable';

const iconButtonStyle = tva({
  base: 'items-center justify-center',
  variants: {
    variant: { plain: 'h-12 w-12 rounded-full', filled: 'min-h-12 w-14 rounded-xl bg-subtle' },
    isDisabled: { true: 'opacity-50' },
  },
});

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDirectional?: boolean;
  /** `filled` matches a secondary button. */
  variant?: 'plain' | 'filled';
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  className,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={iconButtonStyle({ variant, isDisabled, class: className })}
    >
      <Icon as={icon} {...iconProps} />
    </Touchable>
  );
}
