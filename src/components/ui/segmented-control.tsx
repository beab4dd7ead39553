import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const SEGMENT_COLORS = {
  unselected: { background: 'subtle', content: 'muted' },
  primary: { background: 'primary', content: 'onPrimary' },
  test: { background: 'test', content: 'onTest' },
} as const;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: LucideIcon; color?: 'primary' | 'test' }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row rounded-xl bg-subtle">
      {options.map(({ color = 'primary', ...option }) => {
        const isSelected = option.value === value;
        const { background, content } = SEGMENT_COLORS[isSelected ? color : 'unselected'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={`min-h-12 shrink grow flex-row items-center justify-center gap-1.5 rounded-xl py-1 ${isNarrow ? 'px-2' : 'px-3.5'}`}
            style={{ backgroundColor: colors[background] }}
          >
            {option.icon ? <Icon as={option.icon} color={content} size={20} /> : null}
            <Text variant="label" color={content} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
