import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { RouteCrashScreen } from "../CrashScreen";

export function renderScreenLayout({ route, children }) {
  // A link to another record reuses the open screen. The key drops the previous record's state.
  const { conversationId, responseId, vacancyId } = route.params ?? {};
  return (
    <ErrorBoundary key={conversationId ?? responseId ?? vacancyId} fallback={RouteCrashScreen}>
      {children}
    </ErrorBoundary>
  );
}
