import { useState } from "react";
import { showErrorToast } from "@/services/toasts";

/** A refetch that the user asked for: unlike a background one, it shows progress and failure. */
export function useRefresh(query) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  return { isRefreshing, refresh };
}
