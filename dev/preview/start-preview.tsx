import type { ReactNode } from "react";

import { createRoot } from "react-dom/client";

import { registerApp } from "@/register-app";

import { DialogHost } from "../fakes/dialog-host";
import {
  type PreviewServices,
  applyPreviewState,
  createPreviewServices,
} from "./create-preview-services";
import { PreviewControls } from "./preview-controls";
import { type PreviewState, getPreviewState, updatePreviewState } from "./preview-state";
import { isSampleName, loadSample } from "./samples";

declare global {
  interface Window {
    /** The preview's controls, for browser tests. */
    preview: { services: PreviewServices; changeState: (changes: Partial<PreviewState>) => void };
  }
}

export async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  applyPreviewState(services, getPreviewState());

  const url = new URL(location.href);
  const sampleName = url.searchParams.get("sample");
  if (isSampleName(sampleName)) {
    await loadSample(services, sampleName);
    // The router has already read the address, so only a new page load drops the parameter.
    url.searchParams.delete("sample");
    location.replace(url);
    return;
  }

  function changeState(changes: Partial<PreviewState>) {
    updatePreviewState(changes);
    applyPreviewState(services, getPreviewState());
    // The app sees this as a return to the foreground, as after a visit to the phone's settings.
    document.dispatchEvent(new Event("visibilitychange"));
  }
  window.preview = { services, changeState };

  const controlsElement = document.getElementById("controls");
  if (controlsElement)
    createRoot(controlsElement).render(<PreviewControls onChange={changeState} />);

  registerApp(
    () => services,
    ({ children }: { children: ReactNode }) => (
      <DialogHost dialogs={services.dialogs}>{children}</DialogHost>
    ),
  );
}
