import Slider from "@react-native-community/slider";
import { Platform, View } from "react-native";
import { useColors } from "@/hooks/useColors";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
// The library styles only its wrapper. In a row, Android's thin slider stretches to this height.
const PHONE_STYLE = { height: 44, flexDirection: "row" };

function snapToStep(value, { range, step }) {
  return Math.min(range.max, Math.max(range.min, Math.round(value / step) * step));
}

function ThemedSlider({ value, range, step, onChange, ...sliderProps }) {
  const colors = useColors();
  return (
    <Slider
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      // The native sliders compute in single precision.
      onValueChange={(newValue) => onChange(Math.round(newValue))}
      {...sliderProps}
    />
  );
}

/** The library's browser version has no keyboard control, no spoken value and a 20 px target. */
function BrowserSlider({ label, valueText, ...props }) {
  const { value, range, step, onChange } = props;
  const valueByKey = {
    ArrowLeft: value - step,
    ArrowDown: value - step,
    ArrowRight: value + step,
    ArrowUp: value + step,
    Home: range.min,
    End: range.max,
  };

  function handleKeyDown(event) {
    if (!(event.key in valueByKey)) return;
    event.preventDefault();
    onChange(snapToStep(valueByKey[event.key], props));
  }

  return (
    <ThemedSlider
      {...props}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      aria-label={label}
      aria-valuetext={valueText}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      thumbStyle={{ marginVertical: 12 }}
    />
  );
}

/** A screen reader adjusts the wrapper, which speaks `valueText` instead of a percentage. */
function PhoneSlider({ label, valueText, ...props }) {
  const { value, step, onChange } = props;

  function handleAdjustment({ nativeEvent: { actionName } }) {
    onChange(snapToStep(actionName === "increment" ? value + step : value - step, props));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjustment}
      aria-label={label}
      aria-valuetext={valueText}
    >
      <ThemedSlider {...props} tapToSeek importantForAccessibility="no" style={PHONE_STYLE} />
    </View>
  );
}

export const FilterSlider = Platform.OS === "web" ? BrowserSlider : PhoneSlider;
