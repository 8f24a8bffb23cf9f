import type { ReactNode } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

import { DialogHost } from "@dev/fakes/dialog-host";
import { FakeDatePicker } from "@dev/fakes/fake-date-picker";

import type { NodeServices } from "./services/node-services";

/** Launches the real app at `initialUrl`. To simulate a restart, call `screen.unmount` first. */
export async function renderApp(nodeServices: NodeServices, initialUrl = "/") {
  const services: Services = { ...nodeServices, DatePicker: FakeDatePicker };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <DialogHost dialogs={nodeServices.dialogs}>{children}</DialogHost>
      </ServicesContext>
    );
  }

  const result = await renderRouter("./src/app", { initialUrl, wrapper: Providers });
  await flushUpdates();
  return result;
}

/** Lets pending queries, mutations and navigation complete. */
export async function flushUpdates(): Promise<void> {
  for (let index = 0; index < 4; index += 1) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** With several matches, the topmost is pressed. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const elements = await screen.findAllByRole(role, { name });
  for (const element of elements.slice(-1)) await userEvent.press(element);
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** `value` is "YYYY-MM-DD" for a date field and "HH:mm" for a time field. */
export async function pickValue(label: string, value: string): Promise<void> {
  await press(new RegExp(`^${label.replace(/[()]/g, "\\$&")}:`));
  await fillField("Picker value", value);
  await press("Done");
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});
