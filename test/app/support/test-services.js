import { UNSUPPORTED_PUSH_CHANNEL } from "@/services/PushChannel";

function createMemorySecureStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Stand-ins for adapters/phoneServices.js. */
export function createTestServices() {
  return {
    secureStore: createMemorySecureStore(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    fileExporter: { exportFile: jest.fn() },
    location: { requestPermission: jest.fn(), getPosition: jest.fn(), openSettings: jest.fn() },
    pushChannel: UNSUPPORTED_PUSH_CHANNEL,
  };
}
