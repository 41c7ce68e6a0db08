import { useAccountSync } from "@/hooks/useAccount";

/** The app-wide hooks. They run while an account is signed in, once its stored data has loaded. */
export function SessionEffects() {
  useAccountSync();
  return null;
}
