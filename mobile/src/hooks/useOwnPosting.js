import { useSessionStore } from "@/contexts/sessionStore";
import { RequestError } from "@/services/RequestError";
import { translator } from "@/services/translator";
import { useVacancy } from "./useVacancy";

/** Like useVacancy, but another client's vacancy is not found. */
export function useOwnPosting(vacancyId) {
  const query = useVacancy(vacancyId);
  const userId = useSessionStore((session) => session.user?.id);
  if (!query.data || query.data.clientId === userId) return query;

  const message = translator.t("errors.not_found");
  const error = new RequestError({ status: 404, code: "not_found", message });
  return { ...query, data: undefined, isError: true, error };
}
