import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import axios from "axios";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { sendAxiosRequest, sendFetchRequest } from "../fake-api/transport.js";

// Before the app loads, because its axios instances copy these defaults.
axios.defaults.adapter = sendAxiosRequest;
global.fetch = sendFetchRequest;

// In fake time, so a slow machine cannot make a findBy query time out.
configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(TEST_START_TIME), doNotFake: ["nextTick", "queueMicrotask"] });
  await AsyncStorage.clear();
});
