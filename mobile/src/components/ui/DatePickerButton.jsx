import { toDutchWallTime } from "@aflos/rules/time";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { PickerTrigger } from "./PickerTrigger";

// The pickers run in UTC, where every wall time exists once, so the phone's zone has no effect.
const PICKER_TIME_ZONE = "UTC";
const MONDAY = 1;

function toPickerDate(value) {
  return new Date(value.includes("T") ? `${value}:00Z` : `${value}T00:00:00Z`);
}

function fromPickerDate(date, mode) {
  return date.toISOString().slice(0, mode === "date" ? 10 : 16);
}

// Android has no combined picker: the date dialog is followed by the time dialog.
function openAndroidPickers({ mode, initialDate, minimumDate, onPick }) {
  function openTimePicker(date) {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      is24Hour: true,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, dateWithTime) => onPick(dateWithTime),
    });
  }

  DateTimePickerAndroid.open({
    mode: "date",
    value: initialDate,
    minimumDate,
    firstDayOfWeek: MONDAY,
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event, date) => (mode === "date" ? onPick(date) : openTimePicker(date)),
  });
}

/**
 * Opens the platform's picker when `children` is pressed. `mode` is "date" for "YYYY-MM-DD" values
 * or "datetime" for wall times. Without a `value`, the picker opens at `initialValue` or now.
 */
export function DatePickerButton({
  mode,
  label,
  value,
  valueText,
  initialValue,
  minDate,
  disabled,
  onChange,
  children,
}) {
  const { t, i18n } = useTranslation();
  const [iosDate, setIosDate] = useState(null);
  const minimumDate = minDate ? toPickerDate(minDate) : undefined;

  function commitDate(date) {
    setIosDate(null);
    onChange(fromPickerDate(date, mode));
  }

  function openPicker() {
    const preferredDate = toPickerDate(value || initialValue || toDutchWallTime(new Date()));
    const initialDate = minimumDate > preferredDate ? minimumDate : preferredDate;
    if (Platform.OS === "ios") setIosDate(initialDate);
    else openAndroidPickers({ mode, initialDate, minimumDate, onPick: commitDate });
  }

  return (
    <>
      <PickerTrigger label={label} valueText={valueText} disabled={disabled} onOpen={openPicker}>
        {children}
      </PickerTrigger>
      {iosDate && (
        <Dialog
          title={label}
          onClose={() => setIosDate(null)}
          actions={<Button label={t("actions.done")} onPress={() => commitDate(iosDate)} />}
        >
          <View className="-mx-5 items-center">
            <DateTimePicker
              mode={mode}
              display={mode === "date" ? "inline" : "spinner"}
              // Both locales have a 24-hour clock and put the day first.
              locale={i18n.language === "nl" ? "nl-NL" : "en-GB"}
              timeZoneName={PICKER_TIME_ZONE}
              value={iosDate}
              minimumDate={minimumDate}
              onValueChange={(_event, date) => setIosDate(date)}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}
