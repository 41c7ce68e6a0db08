import "./adapters/browserSetup";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";
import { browserServices } from "./adapters/browserServices";

registerRootComponent(() => <App services={browserServices} />);
