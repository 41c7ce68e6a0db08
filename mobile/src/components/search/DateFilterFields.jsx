import { hasOrderedDates } from "@aflos/rules/search-filters";
import { toDutchDate } from "@aflos/rules/time";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DateField } from "@/components/ui/DateField";
import { useNow } from "@/hooks/useNow";

export function DateFilterFields({ form, hasDateUntil }) {
  const { t } = useTranslation();
  const today = toDutchDate(useNow());
  const { dateFrom } = form.filters;
  const dateUntil = form.inputs.dateUntil ?? form.filters.dateUntil;

  function changeDateFrom(date) {
    const isOrdered = hasOrderedDates({ dateFrom: date, dateUntil });
    form.changeFilters({ dateFrom: date, dateUntil: isOrdered ? dateUntil : null });
  }

  // minDate binds a picker, but not a date that is typed in the browser.
  function changeDateUntil(date) {
    if (hasOrderedDates({ dateFrom, dateUntil: date })) form.changeFilters({ dateUntil: date });
    else form.changeInput("dateUntil", date);
  }

  return (
    <View className="gap-2">
      <DateField
        label={t("filters.dateFrom")}
        value={dateFrom}
        minDate={today}
        onChange={changeDateFrom}
      />
      {hasDateUntil && (
        <DateField
          label={t("filters.dateUntil")}
          value={dateUntil}
          minDate={dateFrom ?? today}
          error={form.errors.dateUntil}
          onChange={changeDateUntil}
        />
      )}
    </View>
  );
}
