import { Pressable } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const VARIANTS = {
  primary: { classes: "bg-primary", color: "onPrimary" },
  secondary: { classes: "border border-track bg-card", color: "foreground" },
  danger: { classes: "bg-danger", color: "onDanger" },
  ghost: { classes: "", color: "foreground" },
  header: { classes: "", color: "onHeader" },
};

const SIZES = {
  regular: { classes: "min-h-[52px] px-4", textVariant: "body", weight: "bold" },
  small: { classes: "min-h-11 px-3", textVariant: "label", weight: "semibold" },
};

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  disabled = false,
  className,
  ...props
}) {
  const { classes, color } = VARIANTS[variant];
  const { classes: sizeClasses, textVariant, weight } = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={joinClasses(
        "flex-row items-center justify-center gap-2 rounded-full py-1.5 active:opacity-70",
        classes,
        sizeClasses,
        disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {isLoading && <Spinner aria-hidden color={color} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text variant={textVariant} weight={weight} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
