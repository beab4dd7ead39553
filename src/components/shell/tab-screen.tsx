import type { ReactElement } from 'react';

import { AlertBanner } from '@/components/alert/alert-banner';
import { ResponderBanner } from '@/components/responder/responder-banner';
import { TestBanner } from '@/components/test-mode/test-banner';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useMode } from '@/hooks/use-mode';

function TabBanners(): ReactElement {
  const mode = useMode();
  return (
    <>
      {mode === 'test' ? <TestBanner /> : null}
      <AlertBanner />
      <ResponderBanner />
    </>
  );
}

/** A screen above the tab bar, with the banners that every tab shows. */
export function TabScreen(props: Omit<ScreenProps, 'banner' | 'isAboveTabBar'>): ReactElement {
  return <Screen isAboveTabBar banner={<TabBanners />} {...props} />;
}
