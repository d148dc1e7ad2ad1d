import { TextInput } from 'react-native';

// react-native-web lacks this function, which a sheet calls when one of its inputs loses the focus.
if (!TextInput.State.currentlyFocusedInput) {
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField() as never;
}
