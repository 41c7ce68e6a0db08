import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/Icon";
import { UndoIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";

const styles = StyleSheet.create({ container: { borderRadius: 16 } });

/**
 * Reveals Withdraw behind a card. `renderCard` receives the card's press handler, which calls
 * `onPress` unless the row is being dragged or is open.
 */
export function SwipeToWithdraw({ onWithdraw, onPress, renderCard }) {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);

  function handlePress() {
    if (!isSwiped) onPress();
  }

  // Hidden from assistive technology, because the card has its own Withdraw button.
  function renderAction(_progress, _translation, swipeable) {
    return (
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="swipe-withdraw"
        className="w-28 items-center justify-center gap-1 bg-danger active:opacity-80"
        onPress={() => {
          swipeable.close();
          onWithdraw();
        }}
      >
        <View className="absolute -left-4 h-full w-5 bg-danger" />
        <Icon icon={UndoIcon} size={22} color="onDanger" />
        <Text variant="label" color="onDanger">
          {t("myResponses.withdraw")}
        </Text>
      </Pressable>
    );
  }

  return (
    <Swipeable
      containerStyle={styles.container}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {renderCard(handlePress)}
    </Swipeable>
  );
}
