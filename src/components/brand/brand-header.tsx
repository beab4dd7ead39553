import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PinnedContent } from '@/components/ui/font-scale-limit';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Wordmark } from './wordmark';

/** The wordmark as a screen's heading, with `children` at the trailing edge. */
export function BrandHeader({ children }: { children: ReactNode }): ReactElement {
  const { isLandscapePhone } = useWindowLayout();
  return (
    <View
      className={`w-full flex-row items-center gap-2 self-center px-4 py-1 ${isLandscapePhone ? '' : 'max-w-column'}`}
    >
      <View accessible role="heading" aria-level={1} className="min-w-8 flex-1">
        <Wordmark />
      </View>
      <PinnedContent>{children}</PinnedContent>
    </View>
  );
}
