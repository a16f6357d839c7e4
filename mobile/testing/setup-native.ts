jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(844),
    measureFirstChildLayout: measure(844),
    measureItemLayout: measure(60),
  };
});

// The real component loads its font asynchronously, which updates state outside act().
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialCommunityIcons');

// expo-router's test library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// The preset's mock never reports the end of a dismissal, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: MockModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class Modal extends MockModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});

// The router's stack and react-native-modal use InteractionManager, which logs its deprecation.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual('react-native/Libraries/Utilities/warnOnce');
  return {
    __esModule: true,
    default: (key, message) => key !== 'interaction-manager-deprecated' && warnOnce(key, message),
  };
});
