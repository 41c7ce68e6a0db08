import "../../mobile/adapters/intlPolyfills";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";
import { phoneServices } from "../../mobile/adapters/phoneServices";
import { standIns } from "./standIns";

const services = { ...phoneServices, ...standIns };

registerRootComponent(() => <App services={services} />);
