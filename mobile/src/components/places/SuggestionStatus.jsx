import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { CircleAlertIcon, SearchXIcon } from "@/components/ui/icons";
import { getErrorMessage } from "@/services/toasts";

/** Says why `suggestions`, a result of usePlaceSuggestions, has no places. */
export function SuggestionStatus({ suggestions, emptyMessage }) {
  const { t } = useTranslation();
  const { error, isEmpty, refetch } = suggestions;

  if (error) {
    const textError = error.fields?.q;
    return (
      <Banner
        role="alert"
        tint="amber"
        icon={CircleAlertIcon}
        message={textError ?? getErrorMessage(error)}
        action={textError ? undefined : { label: t("actions.retry"), onPress: () => refetch() }}
      />
    );
  }
  if (!isEmpty) return null;
  return <Banner role="status" tint="grey" icon={SearchXIcon} message={emptyMessage} />;
}
