import { useTranslation } from "react-i18next";
import { CurrentHomeCard } from "@/components/places/CurrentHomeCard";
import { PlaceField } from "@/components/places/PlaceField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Header } from "@/components/ui/Header";
import { LockIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/Screen";
import { useHomeLocationForm } from "@/hooks/useHomeLocationForm";

// Keeps the first suggestions above the keyboard.
const CARET_MARGIN = 160;

export function HomeLocationScreen() {
  const { t } = useTranslation();
  const form = useHomeLocationForm();
  return (
    <Screen background="card">
      <Header title={t("homeLocation.title")} leading="back" />
      <FormScrollView
        caretMargin={CARET_MARGIN}
        footer={
          <Button label={t("actions.save")} isLoading={form.isSaving} onPress={form.saveHome} />
        }
      >
        <CurrentHomeCard home={form.home} onRemove={form.removeHome} />
        <PlaceField
          label={t(form.home ? "homeLocation.changeLabel" : "homeLocation.label")}
          placeholder={t("homeLocation.placeholder")}
          value={form.place}
          onChange={form.changePlace}
          error={form.placeError}
          isInitiallyOpen
        />
        <Banner tint="grey" icon={LockIcon} message={t("homeLocation.privacy")} />
      </FormScrollView>
    </Screen>
  );
}
