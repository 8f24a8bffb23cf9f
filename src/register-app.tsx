import { type ComponentType, Fragment, type ReactNode } from "react";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

/** `Host` wraps the app, for an entry point whose services render elements of their own. */
export function registerApp(
  createServices: () => Services,
  Host: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices();
  const routes = require.context("./app", true, /\.tsx$/);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Host>
          <ExpoRoot context={routes} />
        </Host>
      </ServicesContext>
    );
  });
}
