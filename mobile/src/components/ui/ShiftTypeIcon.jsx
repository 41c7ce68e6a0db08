import { TINT_BY_VACANCY_TYPE } from "@aflos/rules/colors";
import { IconDisc } from "./IconDisc";
import { MoonIcon, MoonStarIcon, StethoscopeIcon, SunIcon, SunsetIcon } from "./icons";

export const SHIFT_TYPE_ICONS = {
  evening: SunsetIcon,
  night: MoonIcon,
  weekend_day: SunIcon,
  weekend_night: MoonStarIcon,
  other: StethoscopeIcon,
};

export function ShiftTypeIcon({ type, size }) {
  return <IconDisc icon={SHIFT_TYPE_ICONS[type]} tint={TINT_BY_VACANCY_TYPE[type]} size={size} />;
}
