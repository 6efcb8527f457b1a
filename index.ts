import "./src/styles/unistyles";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "./src/AppRoot";
import { createDeviceServices } from "./src/services/device";

// Installed apps find their database and key under this name, so it must never change.
const services = createDeviceServices("linen");

registerRootComponent(() => createElement(AppRoot, { services }));
