import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "@/services/toasts";
import { useAccount } from "./useAccount";
import { useConfirm } from "./useConfirm";
import { hasCoordinates } from "./usePlaceField";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";
import { useUpdateAccount } from "./useUpdateAccount";

export function useHomeLocationForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const [place, setPlace] = useState(null);
  const [placeError, setPlaceError] = useState();
  const { allowLeaving } = useUnsavedChangesGuard(Boolean(place?.text.trim()));

  function changePlace(newPlace) {
    setPlace(newPlace);
    setPlaceError(undefined);
  }

  function leaveAfterSave() {
    showToast(t("homeLocation.saved"));
    allowLeaving();
    navigation.goBack();
  }

  function showSaveError(error) {
    if (error.fields?.homeText) setPlaceError(error.fields.homeText);
    else showErrorToast(error);
  }

  function saveHome() {
    if (!hasCoordinates(place)) {
      setPlaceError(t("homeLocation.choosePlace"));
      return;
    }
    updateAccount.mutate(
      { homeText: place.text, homeLat: place.lat, homeLng: place.lng },
      { onSuccess: leaveAfterSave, onError: showSaveError },
    );
  }

  async function removeHome() {
    const isRemoved = await confirm({
      title: t("homeLocation.removeTitle"),
      message: t("homeLocation.removeMessage"),
      confirmLabel: t("homeLocation.removeConfirm"),
      isDestructive: true,
      action: () => updateAccount.mutateAsync({ homeText: null, homeLat: null, homeLng: null }),
    });
    if (isRemoved) showToast(t("homeLocation.removed"));
  }

  return {
    home: account.homeLat === null ? null : { text: account.homeText },
    place,
    placeError,
    changePlace,
    isSaving: updateAccount.isPending,
    saveHome,
    removeHome,
  };
}
