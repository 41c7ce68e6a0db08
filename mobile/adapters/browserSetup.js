import "@expo/metro-runtime";
import { enableScreens } from "react-native-screens";
import { z } from "zod";

// Takes inactive tabs out of the keyboard's tab order.
enableScreens();
// zod otherwise probes for eval, which the server's Content-Security-Policy reports.
z.config({ jitless: true });
