import { useServices } from "@/contexts/ServicesContext";
import { signOut } from "@/contexts/sessionLifecycle";

/** Returns a function that ends the session and clears this account's data, without asking. */
export function useSignOut() {
  const { secureStore } = useServices();
  return () => signOut(secureStore);
}
