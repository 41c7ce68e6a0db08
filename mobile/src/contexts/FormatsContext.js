import { createContext } from "react";

export const FormatsContext = createContext(null);
