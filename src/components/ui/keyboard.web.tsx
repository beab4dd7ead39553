// A browser keeps the focused field above its on-screen keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardInsetView,
  View as KeyboardStickyView,
} from 'react-native';
