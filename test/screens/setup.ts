// Replaces libraries that need native code with the mocks that they publish.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
