import "../../mobile/adapters/browserSetup";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";
import { browserServices } from "../../mobile/adapters/browserServices";
import { PushOverlay } from "./push/PushOverlay";
import { standIns } from "./standIns";

const services = { ...browserServices, ...standIns };

registerRootComponent(() => (
  <PushOverlay>
    <App services={services} />
  </PushOverlay>
));
