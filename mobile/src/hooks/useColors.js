import { useContext } from "react";
import { ColorsContext } from "@/contexts/ColorsContext";

/** Returns the current palette, for props that take a colour instead of a class name. */
export function useColors() {
  return useContext(ColorsContext);
}
