import { useTranslation } from "react-i18next";
import { ComingBookings } from "@/components/profile/ComingBookings";
import { DeletionEffects } from "@/components/profile/DeletionEffects";
import { Button } from "@/components/ui/Button";
import { FormPasswordField } from "@/components/ui/FormPasswordField";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Header } from "@/components/ui/Header";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useDeletionPreview } from "@/hooks/useAccountData";
import { useDeletionForm } from "@/hooks/useAccountForms";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const { control, isDeleting, submit } = useDeletionForm();
  const deleteButton = (
    <Button
      variant="danger"
      label={t("deleteAccount.submit")}
      isLoading={isDeleting}
      onPress={submit}
    />
  );
  return (
    <Screen background="card">
      <Header title={t("deleteAccount.title")} leading="back" />
      <QueryView query={preview}>
        {({ bookings, bookingCount, activePostingCount }) => (
          <FormScrollView footer={deleteButton}>
            {bookingCount > 0 && <ComingBookings bookings={bookings} bookingCount={bookingCount} />}
            <DeletionEffects activePostingCount={activePostingCount} />
            <FormPasswordField
              control={control}
              name="password"
              label={t("password.label")}
              hint={t("deleteAccount.passwordHint")}
            />
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
