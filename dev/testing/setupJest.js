// Resets the fake clock, and drops the timers of the previous test.
beforeEach(() => jest.useFakeTimers());

// React captures a stack for every element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 15;

// react-native-modal still uses InteractionManager. Only that deprecation is left out.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => key !== 'interaction-manager-deprecated' && console.warn(message),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: require('./TestModal').TestModal,
}));
// No test inspects a drawing, and icons and bag artwork are most of a screen's elements.
jest.mock('react-native-svg', () => {
  const Svg = () => null;
  const shapeNames =
    'Circle ClipPath Defs Ellipse G Line LinearGradient Path Polygon Polyline Rect Stop Text';
  const shapes = Object.fromEntries(shapeNames.split(' ').map(name => [name, name]));
  return { __esModule: true, default: Svg, Svg, ...shapes };
});
