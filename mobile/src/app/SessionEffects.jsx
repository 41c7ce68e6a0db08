import { useAccountSync } from "@/hooks/useAccount";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";

/** The app-wide hooks. They run while an account is signed in, once its stored data has loaded. */
export function SessionEffects() {
  useAccountSync();
  useLiveUpdates();
  return null;
}
