import { Pressable } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";

const VARIANTS = {
  ghost: { classes: "", color: "foreground" },
  header: { classes: "", color: "onHeader" },
  subtle: { classes: "bg-subtle", color: "foreground" },
  secondary: { classes: "border border-track bg-card", color: "foreground" },
  primary: { classes: "bg-primary", color: "onPrimary" },
  accent: { classes: "bg-accent", color: "onAccent" },
};

/** A round button; `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  variant = "ghost",
  iconSize = 22,
  isLoading = false,
  disabled = false,
  className,
  ...props
}) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={joinClasses(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        classes,
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isLoading ? (
        <Spinner aria-hidden color={color} />
      ) : (
        <Icon icon={icon} size={iconSize} color={color} />
      )}
    </Pressable>
  );
}
