import { TextInput } from "react-native";

/** A phone's multiline input grows by itself, and its Return key adds a line. */
export function ComposerInput({ onSend, ...inputProps }) {
  return <TextInput multiline {...inputProps} />;
}
