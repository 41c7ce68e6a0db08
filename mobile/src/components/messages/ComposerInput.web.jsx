import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { TextInput } from "react-native";

/** Grows with its text. With a physical keyboard, Enter sends and Shift+Enter adds a line. */
export function ComposerInput({ ref, value, onSend, ...inputProps }) {
  const textareaRef = useRef(null);
  useImperativeHandle(ref, () => textareaRef.current);

  useLayoutEffect(() => {
    const textarea = textareaRef.current;
    textarea.style.height = "auto";
    textarea.style.height = `${textarea.scrollHeight}px`;
  }, [value]);

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing || matchMedia("(hover: none)").matches) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      ref={textareaRef}
      multiline
      rows={1}
      value={value}
      onKeyPress={sendOnEnter}
      {...inputProps}
    />
  );
}
