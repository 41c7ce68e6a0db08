import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { setUser, useSessionStore } from "@/contexts/sessionStore";
import { fetchAccount } from "@/services/auth";

export const ACCOUNT_QUERY_KEY = ["account"];

/** Returns the signed-in user, also offline. Writing to ACCOUNT_QUERY_KEY updates it. */
export function useAccount() {
  return useSessionStore((session) => session.user);
}

export function useActiveRole() {
  return useSessionStore((session) => session.activeRole);
}

/** Keeps the session's user equal to the server's. */
export function useAccountSync() {
  const { data: user } = useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: fetchAccount,
    meta: { persist: false },
  });
  useEffect(() => {
    if (user) setUser(user);
  }, [user]);
}
