import { api } from "./api";

export function updateAccount(changes) {
  return api.patch("/account", changes);
}

export function changePassword({ currentPassword, newPassword }) {
  return api.put("/account/password", { currentPassword, newPassword });
}

export function fetchDataExport() {
  return api.get("/account/export");
}

export function fetchDeletionPreview({ signal }) {
  return api.get("/account/deletion-preview", { signal });
}

export function deleteAccount({ password }) {
  return api.delete("/account", { data: { password } });
}
