// Only libraries with native code are mocked, each with the mock that it publishes.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
