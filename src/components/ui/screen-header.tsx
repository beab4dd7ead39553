import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  /** Adds a back button. */
  onBack?: () => void;
  /** Stands at the header's trailing edge. */
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, onBack, headerAction }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscapePhone } = useWindowLayout();
  return (
    <View
      className={`min-h-14 w-full flex-row items-center gap-1 self-center px-4 ${isLandscapePhone ? '' : 'max-w-column'}`}
    >
      {onBack ? (
        <View className="-ms-3">
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} isDirectional />
        </View>
      ) : null}
      <View className="flex-1 py-1">
        {title ? (
          <Text variant={onBack ? 'heading' : 'title'} headingLevel={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {headerAction}
    </View>
  );
}
