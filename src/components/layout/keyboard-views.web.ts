// Browsers keep the focused field above the keyboard by themselves.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';
