import { useContext } from "react";
import { FormatsContext } from "@/contexts/FormatsContext";

/** Returns the display formats, bound to the current language and time. */
export function useFormats() {
  return useContext(FormatsContext);
}
