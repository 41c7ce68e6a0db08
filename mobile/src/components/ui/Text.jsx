import { createContext, useContext } from "react";
import { Text as NativeText } from "react-native";
import { useColors } from "@/hooks/useColors";
import { joinClasses } from "@/utils/joinClasses";

export const MAX_FONT_SCALE = 2;
/** The factor up to which a Text follows the system's text size. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

const VARIANTS = {
  display: { classes: "text-[30px] leading-[36px]", weight: "bold" },
  title: { classes: "text-[22px] leading-[28px]", weight: "bold" },
  figure: { classes: "text-[20px] leading-[24px]", weight: "bold" },
  heading: { classes: "text-[17px] leading-[22px]", weight: "bold" },
  body: { classes: "text-[16px] leading-[22px]", weight: "normal" },
  label: { classes: "text-[15px] leading-[20px]", weight: "semibold" },
  secondary: { classes: "text-[14px] leading-[19px]", weight: "normal", color: "muted" },
  detail: { classes: "text-[13px] leading-[18px]", weight: "normal", color: "muted" },
  caption: { classes: "text-[12px] leading-[16px]", weight: "semibold" },
  micro: { classes: "text-[11px] leading-[14px]", weight: "normal", color: "muted" },
  overline: {
    classes: "text-[12px] uppercase leading-[16px] tracking-[0.6px]",
    weight: "bold",
    color: "muted",
  },
};

const WEIGHT_CLASSES = { normal: "font-normal", semibold: "font-semibold", bold: "font-bold" };

/** Set size with `variant`, colour with a token name and weight with `weight`; `className` is for layout. */
export function Text({ variant = "body", color, weight, className, style, ...props }) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      className={joinClasses(
        defaults.classes,
        WEIGHT_CLASSES[weight ?? defaults.weight],
        className,
      )}
      style={[{ color: colors[color ?? defaults.color ?? "foreground"] }, style]}
      {...props}
    />
  );
}
