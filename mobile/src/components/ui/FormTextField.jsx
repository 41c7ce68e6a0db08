import { useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ref, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const inputRef = useRef(null);
  useImperativeHandle(registerInput, () => inputRef.current);
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <TextField
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
