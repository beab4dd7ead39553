// Replaces libraries that need native code with the mocks that they publish.
import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
