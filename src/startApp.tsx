import { registerRootComponent } from "expo";
import { type ComponentType, Fragment, type PropsWithChildren } from "react";

import type { Device } from "./device/device";
import { Routes } from "./Routes";
import { createProviders } from "./shell/createProviders";

/** Runs Ebbnote on a device. `Surround` is anything that the entry point draws around it. */
export function startApp(device: Device, Surround: ComponentType<PropsWithChildren> = Fragment) {
  const Providers = createProviders(device);
  registerRootComponent(() => (
    <Providers>
      <Surround>
        <Routes />
      </Surround>
    </Providers>
  ));
}
