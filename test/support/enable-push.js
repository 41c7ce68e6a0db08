/** Registers a device for `user`, turns push on, and resolves with the device token. */
export async function enablePush(user, { token = `device-${user.id}`, platform = "ios" } = {}) {
  await user.api.put("/device-token", { token, platform });
  await user.api.put("/preferences", { notifyPush: true });
  return token;
}
