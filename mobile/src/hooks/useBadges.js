import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { BADGES_KEY } from "@/services/messageKeys";

const NO_BADGES = { unreadMessages: 0, newResponses: 0 };

export function useBadges() {
  const { data } = useQuery({
    queryKey: BADGES_KEY,
    queryFn: ({ signal }) => api.get("/badges", { signal }),
  });
  return data ?? NO_BADGES;
}
