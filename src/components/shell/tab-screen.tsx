import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '@/components/ui/screen';

/** A screen under the tab bar, with the banners that every tab shows. */
export function TabScreen(props: Omit<ScreenProps, 'banner' | 'isAboveTabBar'>): ReactElement {
  return <Screen isAboveTabBar {...props} />;
}
