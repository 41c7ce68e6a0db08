import { useContext } from "react";
import { ConfirmContext } from "@/contexts/ConfirmContext";

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive, field, action })`,
 * which resolves with true once the user has confirmed and `action(text)` has succeeded.
 * `field` holds TextField props and asks for a text, which is required unless `field.isOptional`.
 * If `action` rejects, a dialog with a field stays open; one without closes with an error toast.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
