import "../../mobile/adapters/intlPolyfills";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";
import { phoneServices } from "../../mobile/adapters/phoneServices";
import { PushOverlay } from "./push/PushOverlay";
import { standIns } from "./standIns";

const services = { ...phoneServices, ...standIns };

registerRootComponent(() => (
  <PushOverlay>
    <App services={services} />
  </PushOverlay>
));
