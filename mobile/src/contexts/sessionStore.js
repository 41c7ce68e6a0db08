import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { translator } from "@/services/translator";

/** After a 401, `token` is null and `user` keeps its id and email, to recognise the same account. */
export const useSessionStore = create(
  persist(() => ({ token: null, user: null, activeRole: null, language: null }), {
    name: "aflos.session",
    storage: createJSONStorage(() => AsyncStorage),
    // The token belongs in the secure store.
    partialize: ({ token, ...persisted }) => persisted,
    skipHydration: true,
  }),
);

export function selectSignedInUserId({ token, user }) {
  return token ? user.id : null;
}

/** Changes the app's language on this device. */
export function setLanguage(language) {
  useSessionStore.setState({ language });
  if (translator.language !== language) translator.changeLanguage(language);
}

/** Ignores a role that the account does not have. */
export function setActiveRole(role) {
  const { user, activeRole } = useSessionStore.getState();
  if (role !== activeRole && user?.roles.includes(role)) {
    useSessionStore.setState({ activeRole: role });
  }
}

/** Stores the account, and follows its roles and language. */
export function setUser(user) {
  useSessionStore.setState(({ activeRole }) => ({
    user,
    activeRole: user.roles.includes(activeRole) ? activeRole : user.roles[0],
  }));
  setLanguage(user.language);
}
