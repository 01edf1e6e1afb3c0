// The libraries' own doubles. Worklets run at once, on the JavaScript thread.
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'))
// Reanimated's double loads the real entry point, whose set-up needs the native module.
jest.mock('react-native-reanimated/src/initializers', () => ({ initializeReanimatedModule() {} }))
jest.mock('react-native-reanimated/mock', () => {
  const double = jest.requireActual('react-native-reanimated/mock')
  const { useState } = jest.requireActual('react')
  // The double makes a new shared value at each render, and the library keeps one.
  const useSharedValue = (initial) => useState(double.useSharedValue(initial))[0]
  return { ...double, useSharedValue }
})
