import { getDutchDayStart, toDutchDate } from "@aflos/rules/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { ChevronLeftIcon, ChevronRightIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useFormats } from "@/hooks/useFormats";
import { addMonths, getMonth, listWeeks } from "@/utils/calendarMonths";
import { joinClasses } from "@/utils/joinClasses";

// Seven columns cannot grow, so their text scales less than other text.
const MAX_CELL_FONT_SCALE = 1.3;
const CELL_CLASSES = "h-11 flex-1 items-center justify-center rounded-full active:opacity-60";

function MonthSwitcher({ month, minMonth, onChange }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormats();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeftIcon}
        label={t("repeat.previousMonth")}
        disabled={month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="heading" aria-live="polite" className="flex-1 text-center capitalize">
        {formatInstant(getDutchDayStart(`${month}-01`), "LLLL yyyy")}
      </Text>
      <IconButton
        icon={ChevronRightIcon}
        label={t("repeat.nextMonth")}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

/** Toggles `dates`, which all fall on the weekday of `sampleDate`. */
function WeekdayButton({ sampleDate, dates, onToggle }) {
  const { t } = useTranslation();
  const { formatInstant, formatWeekday } = useFormats();
  const dayStart = getDutchDayStart(sampleDate);
  const abbreviation = formatWeekday(dayStart);
  const weekday = formatInstant(dayStart, "EEEE");
  return (
    <Pressable
      role="button"
      aria-label={t("repeat.everyWeekday", { abbreviation, weekday })}
      disabled={dates.length === 0}
      onPress={() => onToggle(dates)}
      className={CELL_CLASSES}
    >
      <View className="w-10 items-center rounded-full bg-subtle py-1">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {abbreviation}
        </Text>
      </View>
    </Pressable>
  );
}

function DayCell({ date, isSelected, isMarked, disabled, onPress }) {
  const { formatCalendarDate } = useFormats();
  return (
    <Toggle
      role="checkbox"
      aria-label={formatCalendarDate(date)}
      isChecked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={joinClasses(CELL_CLASSES, disabled && !isMarked && "opacity-30")}
    >
      <View
        className={joinClasses(
          "h-10 w-10 items-center justify-center rounded-full border-2",
          isSelected ? "bg-primary" : "bg-card",
          isMarked ? "border-primary" : "border-transparent",
        )}
      >
        <Text
          variant="label"
          color={isSelected ? "onPrimary" : "foreground"}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Toggle>
  );
}

/** Opens at `markedDate`, which it circles. `onToggle` receives one date, or all of a weekday. */
export function MultiDateCalendar({ selectedDates, markedDate, isSelectable, onToggle }) {
  const today = toDutchDate(useFormats().now);
  const [month, setMonth] = useState(getMonth(markedDate > today ? markedDate : today));
  const weeks = listWeeks(month);
  const selectableDates = weeks
    .flat()
    .filter((date) => getMonth(date) === month && isSelectable(date));

  function renderDay(date) {
    if (getMonth(date) !== month) return <View key={date} className="flex-1" />;
    const isSelected = selectedDates.includes(date);
    return (
      <DayCell
        key={date}
        date={date}
        isSelected={isSelected}
        isMarked={date === markedDate}
        disabled={!isSelected && !selectableDates.includes(date)}
        onPress={() => onToggle([date])}
      />
    );
  }

  // The negative margin keeps a column 44 points wide on a 320-point screen.
  return (
    <View className="-mx-2.5">
      <MonthSwitcher month={month} minMonth={getMonth(today)} onChange={setMonth} />
      <View className="flex-row">
        {weeks[0].map((sampleDate, index) => (
          <WeekdayButton
            key={index}
            sampleDate={sampleDate}
            dates={weeks
              .map((week) => week[index])
              .filter((date) => selectableDates.includes(date))}
            onToggle={onToggle}
          />
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
