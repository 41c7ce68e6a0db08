import { signInSchema } from "@aflos/rules/schemas/accounts";
import { useServices } from "@/contexts/ServicesContext";
import { signIn } from "@/contexts/sessionLifecycle";
import { getErrorMessage } from "@/services/toasts";
import { useAccount } from "./useAccount";
import { useSchemaForm } from "./useSchemaForm";

export function useSignInForm() {
  const { secureStore } = useServices();
  const expiredUser = useAccount();
  const { control, formState, handleSubmit, setError } = useSchemaForm(signInSchema, {
    defaultValues: { email: expiredUser?.email ?? "", password: "" },
  });

  async function submitCredentials(credentials) {
    try {
      await signIn(secureStore, credentials);
    } catch (error) {
      setError("root.server", { message: getErrorMessage(error) });
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    failureMessage: formState.errors.root?.server?.message,
    hasSessionExpired: formState.defaultValues.email !== "",
    submit: () => !formState.isSubmitting && handleSubmit(submitCredentials)(),
  };
}
