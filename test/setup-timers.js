const { Animated } = require('react-native');

// No state may change on a real timer, or a test's result would depend on the machine's speed.

// Animations reach their end value at once.
Animated.timing = (value, { toValue }) => ({
  start(onEnd) {
    value.setValue(toValue);
    onEnd?.({ finished: true });
  },
  stop() {},
  reset() {},
});

// A toast stays until it is replaced or dismissed.
jest.mock('react-native-toast-message', () => {
  const toastModule = jest.requireActual('react-native-toast-message');
  const { show } = toastModule.default;
  toastModule.default.show = (params) => show({ ...params, autoHide: false });
  return toastModule;
});
