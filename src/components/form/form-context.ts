import { createContext } from "react";
import type { ViewInstance } from "react-native";

export interface FormContextValue {
  isReadOnly: boolean;
  scrollToField: (fieldView: ViewInstance) => void;
}

export const FormContext = createContext<FormContextValue>({
  isReadOnly: false,
  scrollToField: () => undefined,
});
