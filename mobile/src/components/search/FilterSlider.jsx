import Slider from "@react-native-community/slider";
import { Platform } from "react-native";
import { useColors } from "@/hooks/useColors";

/** The library's browser version has no keyboard control, no spoken value and a 20 px target. */
function buildBrowserProps({ label, value, valueText, range, step, onChange }) {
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
    const steppedValue = Math.round(valueByKey[event.key] / step) * step;
    onChange(Math.min(range.max, Math.max(range.min, steppedValue)));
  }

  return {
    tabIndex: 0,
    onKeyDown: handleKeyDown,
    "aria-label": label,
    "aria-valuetext": valueText,
    "aria-valuemin": range.min,
    "aria-valuemax": range.max,
    "aria-valuenow": value,
    thumbStyle: { marginVertical: 12 },
  };
}

function buildPhoneProps({ label, valueText }) {
  return { accessibilityLabel: label, accessibilityValue: { text: valueText }, tapToSeek: true };
}

export function FilterSlider(props) {
  const { value, range, step, onChange } = props;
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
      {...(Platform.OS === "web" ? buildBrowserProps(props) : buildPhoneProps(props))}
    />
  );
}
