import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function StepDots({ index, count }: { index: number; count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('instructions.slides.progress', { step: index + 1, total: count })}
      className="flex-row justify-center gap-1.5 pb-1"
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={`h-2 rounded-full ${dotIndex === index ? 'w-6 bg-primary' : 'w-2 bg-control'}`}
        />
      ))}
    </View>
  );
}
