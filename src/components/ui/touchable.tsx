import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

const touchableStyle = tva({
  base: 'active:opacity-70 web:outline-offset-2 web:outline-content web:focus-visible:outline web:focus-visible:outline-2',
});

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
}

/** The base of every control: a role, pressed feedback and a keyboard focus ring. */
export function Touchable({
  role = 'button',
  onPress,
  className,
  ...props
}: TouchableProps): ReactElement {
  // react-native-web lets Space activate only buttons, but switches and radios need it too.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      className={touchableStyle({ class: className })}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      {...props}
    />
  );
}
