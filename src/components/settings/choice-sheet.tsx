import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioRow } from '@/components/ui/radio-row';
import { Sheet } from '@/components/ui/sheet';

interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: { value: Value; label: string; labelLanguage?: string; icon?: LucideIcon }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A list of options that closes once one is selected. */
export function ChoiceSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value, ...row }) => (
          <RadioRow
            key={value}
            isSelected={value === selectedValue}
            onSelect={() => {
              onSelect(value);
              sheet.onClose();
            }}
            {...row}
          />
        ))}
      </View>
    </Sheet>
  );
}
