import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactElement, type ReactNode, type Ref, useId } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { FieldError } from './field-error';
import { useScaledFontSize } from './font-scale-limit';
import { Text, useFont } from './text';

const INPUT_FONT_SIZE = 18;

const inputStyle = tva({
  base: 'min-h-14 min-w-[54%] flex-1 rounded-xl border border-control bg-card px-4 py-3 text-content focus:border-primary web:outline-primary web:focus:outline web:focus:outline-1',
  variants: {
    isInvalid: { true: 'border-warningContent' },
    isMultiline: { true: 'min-h-28 web:[field-sizing:content]' },
  },
});

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** For addresses, phone numbers and codes, which run left to right in every language. */
  isLeftToRight?: boolean;
  /** Stands beside the input, at its trailing edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isLeftToRight = false,
  trailing,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, colorScheme, direction } = useTheme();
  const font = useFont('regular');
  const fontSize = useScaledFontSize(INPUT_FONT_SIZE);
  const descriptionId = useId();
  const isInvalid = errorMessage !== undefined;
  const writingDirection = isLeftToRight ? 'ltr' : direction;

  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View className={`flex-row gap-2 ${trailing ? 'flex-wrap' : ''}`}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={isInvalid || hint ? descriptionId : undefined}
          keyboardAppearance={colorScheme}
          allowFontScaling={false}
          placeholderTextColor={colors.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={inputStyle({ isInvalid, isMultiline: props.multiline })}
          style={[
            font,
            {
              fontSize,
              writingDirection,
              textAlign: writingDirection === 'rtl' ? 'right' : 'left',
            },
          ]}
          {...props}
        />
        {trailing}
      </View>
      {isInvalid ? <FieldError id={descriptionId} message={errorMessage} /> : null}
      {hint && !isInvalid ? (
        <Text id={descriptionId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
