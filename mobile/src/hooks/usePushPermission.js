import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";

const PERMISSION_QUERY_KEY = ["push", "permission"];

/** A query, so the permission is read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { pushChannel } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushChannel.getPermission(),
    refetchOnWindowFocus: "always",
    meta: { persist: false },
  });
}

export function useRequestPushPermission() {
  const { pushChannel } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushChannel.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
