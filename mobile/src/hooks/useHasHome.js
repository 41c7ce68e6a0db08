import { useAccount } from "./useAccount";

export function useHasHome() {
  return useAccount().homeLat !== null;
}
