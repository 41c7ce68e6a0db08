/* global window -- read on the web only */
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useConfirm } from "./useConfirm";

/** Asks before the user leaves with unsaved changes. Call `allowLeaving` after a successful save. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t("unsavedChanges.title"),
      message: t("unsavedChanges.message"),
      confirmLabel: t("unsavedChanges.discard"),
      cancelLabel: t("unsavedChanges.keepEditing"),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return undefined;
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
