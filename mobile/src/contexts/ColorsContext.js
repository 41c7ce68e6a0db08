import { COLORS } from "@aflos/rules/colors";
import { createContext } from "react";

export const ColorsContext = createContext(COLORS.light);
