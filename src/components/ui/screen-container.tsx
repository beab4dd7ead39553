import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** On phones, the navigator itself hides a covered screen and moves the screen reader's focus. */
export function ScreenContainer(props: ViewProps): ReactElement {
  return <View role="main" className="flex-1 bg-page" {...props} />;
}
