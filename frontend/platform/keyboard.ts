export {
  KeyboardAvoidingView as KeyboardSafeView,
  KeyboardAwareScrollView as KeyboardSafeScroll,
  KeyboardProvider,
  KeyboardStickyView as KeyboardSticky,
} from 'react-native-keyboard-controller';
