import type { ComponentPropsWithRef, ReactElement } from 'react';
import { View } from 'react-native';

/**
 * Android and browsers announce changes inside it; iOS needs `useAnnouncement` too. React Native
 * would flatten a plain View that only lays out its children, and drop its `aria-live` with it.
 */
export function LiveRegion(props: ComponentPropsWithRef<typeof View>): ReactElement {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
