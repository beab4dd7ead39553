import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'content',
  ghost: 'primary',
  success: 'onSuccess',
  emergency: 'onEmergency',
  test: 'onTest',
  destructive: 'emergencyContent',
  onEmergency: 'emergency',
  onTest: 'test',
} as const;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

const buttonStyle = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-subtle',
      ghost: 'px-3',
      success: 'bg-success',
      emergency: 'bg-emergency',
      test: 'bg-test',
      destructive: 'bg-emergencySurface',
      onEmergency: 'bg-onEmergency',
      onTest: 'bg-onTest',
    },
    size: { medium: 'min-h-12', large: 'min-h-14' },
    isDisabled: { true: 'opacity-50' },
  },
});

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, and must contain it. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      className={buttonStyle({ variant, size, isDisabled, class: className })}
    >
      {isLoading ? <Spinner color={color} /> : null}
      {icon && !isLoading ? <Icon as={icon} color={color} size={isLarge ? 24 : 20} /> : null}
      <Text variant={isLarge ? 'heading' : 'label'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
