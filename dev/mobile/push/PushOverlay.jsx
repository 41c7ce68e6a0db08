// Imitates the system's own UI, so it uses none of the app's components.
import Constants from "expo-constants";
import { useEffect } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { dismissBanner, startPollingPushes, tapBanner, useDevPushStore } from "./devPushChannel";

const MAX_VISIBLE_BANNERS = 2;
const PROMPT_TITLES = {
  permission: "Allow Aflos to send you notifications?",
  settings: "System settings: notifications for Aflos",
};

function SystemButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

function PermissionPrompt({ kind, answer }) {
  return (
    <Modal transparent aria-label={PROMPT_TITLES[kind]} onRequestClose={() => answer("denied")}>
      <View style={styles.backdrop}>
        <View style={[styles.surface, styles.prompt]}>
          <Text style={styles.caption}>Stand-in for the phone</Text>
          <Text style={styles.title}>{PROMPT_TITLES[kind]}</Text>
          <View style={styles.buttons}>
            <SystemButton label="Don't allow" onPress={() => answer("denied")} />
            <SystemButton label="Allow" onPress={() => answer("granted")} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

function PushBanner({ banner }) {
  return (
    <View style={[styles.surface, styles.banner]}>
      <Pressable role="button" onPress={() => tapBanner(banner)} style={styles.bannerContent}>
        <Text style={styles.caption}>Push from Aflos</Text>
        <Text style={styles.title}>{banner.title}</Text>
        <Text style={styles.body}>{banner.body}</Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Dismiss push"
        onPress={() => dismissBanner(banner)}
        style={styles.button}
      >
        <Text style={styles.title}>×</Text>
      </Pressable>
    </View>
  );
}

/** Draws the permission prompt and the push banners of devPushChannel over `children`. */
export function PushOverlay({ children }) {
  const { banners, prompt } = useDevPushStore();
  useEffect(() => startPollingPushes(), []);
  return (
    <>
      {children}
      <View style={styles.banners}>
        {banners.slice(-MAX_VISIBLE_BANNERS).map((banner) => (
          <PushBanner key={banner.deliveryId} banner={banner} />
        ))}
      </View>
      {prompt && <PermissionPrompt {...prompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#0008" },
  surface: { borderRadius: 20, backgroundColor: "#F4F4F6", boxShadow: "0 6px 24px #0006" },
  prompt: { width: 280, padding: 20, paddingBottom: 8, gap: 4 },
  banners: {
    position: "absolute",
    top: Constants.statusBarHeight + 8,
    left: 8,
    right: 8,
    gap: 8,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  banner: { width: "100%", maxWidth: 420, flexDirection: "row", alignItems: "flex-start" },
  bannerContent: { flex: 1, paddingVertical: 12, paddingLeft: 16, gap: 2 },
  caption: { fontSize: 12, color: "#555" },
  title: { fontSize: 16, fontWeight: "600", color: "#111" },
  body: { fontSize: 14, color: "#111" },
  buttons: { flexDirection: "row", justifyContent: "flex-end", marginTop: 8 },
  button: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 12,
    alignItems: "center",
    justifyContent: "center",
  },
  buttonLabel: { fontSize: 16, fontWeight: "600", color: "#0B57D0" },
});
