import { SIGN_IN_CODE_LENGTH } from '@nearhand/domain/limits';
import { type ReactElement, useId, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent, View } from 'react-native';
import OtpInput from 'react-native-otp-textinput';

import { FieldError } from '@/components/ui/field-error';
import { useScaledFontSize } from '@/components/ui/font-scale-limit';
import { Text, useFont } from '@/components/ui/text';
import type { TextForm } from '@/hooks/use-text-form';
import { useTheme } from '@/hooks/use-theme';
import { describeFieldError } from '@/lib/i18n/describe-error';

import { applyCellText } from './apply-cell-text';

const CELL_FONT_SIZE = 24;
const CELL_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 'auto',
  minHeight: 56,
  margin: 0,
  padding: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 12,
  fontWeight: 'normal',
} as const;

const LEFT_TO_RIGHT_PROPS = Platform.select<object>({
  web: { dir: 'ltr' },
  native: { style: { direction: 'ltr' } },
});

/** One cell per digit. Submits `form` when the last cell is filled. */
export function CodeField({ form }: { form: TextForm }): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const font = useFont('semibold');
  const fontSize = useScaledFontSize(CELL_FONT_SIZE);
  const errorId = useId();
  const inputRef = useRef<OtpInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const code = field.value;
  const errorMessage = describeFieldError(t, fieldState.error);
  const borderColor = errorMessage ? colors.warningContent : colors.control;
  const cellStyle = {
    ...CELL_STYLE,
    ...font,
    fontSize,
    color: colors.content,
    backgroundColor: colors.card,
  };

  function getFocusedIndex(): number {
    const index = inputRef.current?.inputs.findIndex((cell) => cell.isFocused()) ?? -1;
    return index === -1 ? code.length : index;
  }

  function updateCode(nextCode: string): void {
    if (nextCode === code) return;
    inputRef.current?.setValue(nextCode);
    field.onChange(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) form.submit();
  }

  function handleKeyPress({ nativeEvent }: TextInputKeyPressEvent): void {
    const isCellEmpty = getFocusedIndex() >= code.length;
    if (nativeEvent.key === 'Backspace' && isCellEmpty) updateCode(code.slice(0, -1));
  }

  return (
    <View className="gap-2">
      <Text variant="label">{t('signIn.code.label')}</Text>
      <View role="group" aria-label={t('signIn.code.label')} {...LEFT_TO_RIGHT_PROPS}>
        <OtpInput
          ref={inputRef}
          inputCount={SIGN_IN_CODE_LENGTH}
          // The library's own handlers keep one digit of a paste, and reject one with a space.
          maxLength={undefined}
          onChangeText={(text) => updateCode(applyCellText(code, getFocusedIndex(), text))}
          onKeyPress={handleKeyPress}
          // `setValue` focuses the last filled cell, but the next digit belongs after it.
          handleTextChange={({ length }) => inputRef.current?.inputs[length]?.focus()}
          onSubmitEditing={form.submit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // An empty cell returns the focus to the first one, which would trap the Tab key.
          tabIndex={Platform.OS === 'web' && isFocused ? -1 : undefined}
          autoFocus
          selectTextOnFocus
          keyboardType="number-pad"
          keyboardAppearance={colorScheme}
          autoComplete="one-time-code"
          aria-label={t('signIn.code.cellLabel')}
          aria-invalid={errorMessage !== undefined}
          aria-describedby={errorMessage ? errorId : undefined}
          allowFontScaling={false}
          tintColor={isFocused ? colors.content : borderColor}
          offTintColor={borderColor}
          selectionColor={colors.control}
          containerStyle={{ gap: 4 }}
          textInputStyle={cellStyle}
        />
      </View>
      {errorMessage ? <FieldError id={errorId} message={errorMessage} /> : null}
    </View>
  );
}
