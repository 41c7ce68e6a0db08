// First, because modules below use Intl as they load.
import "./adapters/intlPolyfills";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";
import { phoneServices } from "./adapters/phoneServices";

registerRootComponent(() => <App services={phoneServices} />);
