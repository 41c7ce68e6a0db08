import { useMutation, useQueryClient } from "@tanstack/react-query";
import { setUser } from "@/contexts/sessionStore";
import { updateAccount } from "@/services/account";
import { ACCOUNT_QUERY_KEY } from "./useAccount";

/** A mutation that takes any fields of PATCH /account. The caller shows its error. */
export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    // Runs the updates one after another, so that the last one wins.
    scope: { id: "account" },
    async onSuccess(account) {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      setUser(account);
      // Roles, home and practice name each affect most other resources.
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== "account" });
    },
  });
}
