import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { ConfirmProvider } from "@/components/ui/ConfirmProvider";
import { selectSignedInUserId, useSessionStore } from "@/contexts/sessionStore";
import { createQueryClient } from "@/services/queryClient";
import { createPersistOptions } from "@/services/queryPersistence";
import { SignedInNavigator } from "./navigation/SignedInNavigator";
import { SessionEffects } from "./SessionEffects";

/** Owns everything of one account's session, so that none of it outlives a sign-out. */
export function SignedInApp({ userId }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({
      userId,
      isSignedIn: () => selectSignedInUserId(useSessionStore.getState()) === userId,
    }),
  );
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ConfirmProvider>
        <SignedInNavigator userId={userId} onReady={() => setIsNavigatorReady(true)} />
        {isNavigatorReady && <SessionEffects />}
      </ConfirmProvider>
    </PersistQueryClientProvider>
  );
}
