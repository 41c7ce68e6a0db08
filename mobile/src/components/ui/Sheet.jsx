import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/useColors";
import { useDismissKey } from "@/hooks/useDismissKey";
import { IconButton } from "./IconButton";
import { XIcon } from "./icons";
import { Text } from "./Text";

// By default the library presents the whole sheet as one English-labelled slider.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

// A browser scrolls a container with hidden overflow to follow the focus, displacing the sheet.
const CONTAINER_STYLE = Platform.select({ web: { overflowX: "clip", overflowY: "clip" } });
const MIN_TOP_GAP = 12;

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

function Background({ style }) {
  const colors = useColors();
  const corners = { borderTopLeftRadius: 24, borderTopRightRadius: 24 };
  return <View style={[style, corners, { backgroundColor: colors.card, pointerEvents: "none" }]} />;
}

function Handle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}

function SheetHeader({ title }) {
  const { t } = useTranslation();
  const { forceClose } = useBottomSheet();
  useDismissKey(forceClose);
  return (
    <View className="-mb-1 flex-row items-center">
      <Text role="heading" aria-level={2} variant="title" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon={XIcon}
        label={t("actions.close")}
        className="-mr-2.5"
        onPress={() => forceClose()}
      />
    </View>
  );
}

/** Wraps the part of a screen that a Sheet covers, to hide it from keyboard and screen reader. */
export function SheetUnderlay({ isCovered, children }) {
  return (
    <View className="flex-1" aria-hidden={isCovered} inert={isCovered}>
      {children}
    </View>
  );
}

/** A bottom sheet that opens when rendered. `onClose` is called once it has slid away. */
export function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      {...NOT_ACCESSIBLE}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      topInset={insets.top + MIN_TOP_GAP}
      containerStyle={CONTAINER_STYLE}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <SheetHeader title={title} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
