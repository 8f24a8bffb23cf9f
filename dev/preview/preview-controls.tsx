import { useState } from "react";

import { type PreviewState, getPreviewState } from "./preview-state";
import type { SampleName } from "./samples";

const SAMPLE_BUTTONS: [SampleName, string][] = [
  ["year", "Load a sample year"],
  ["longest", "Load the longest values"],
  ["large", "Load 6,000 transactions"],
  ["none", "Reset to a fresh install"],
];

const CHECKBOXES: [Exclude<keyof PreviewState, "date">, string][] = [
  ["isCameraAllowed", "Camera allowed"],
  ["isLibraryAllowed", "Photo library allowed"],
  ["areNotificationsAllowed", "Notifications allowed"],
  ["isScreenLockSet", "Phone has a screen lock"],
  ["isUnlockSuccessful", "Unlocking succeeds"],
  ["isStorageFull", "Storage is full"],
  ["isPrinterFailing", "Printing fails"],
  ["isDatabasePaused", "Database is paused"],
  ["isDatabaseFailing", "Database fails"],
];

export function PreviewControls({
  onChange,
}: {
  onChange: (changes: Partial<PreviewState>) => void;
}) {
  const [state, setState] = useState(getPreviewState);

  function changeState(changes: Partial<PreviewState>) {
    onChange(changes);
    setState(getPreviewState());
  }

  function loadSample(name: SampleName) {
    changeState({ isStorageFull: false, isDatabasePaused: false, isDatabaseFailing: false });
    location.assign(`/?sample=${name}`);
  }

  return (
    <>
      <h2>Preview controls</h2>
      {SAMPLE_BUTTONS.map(([name, label]) => (
        <button key={name} onClick={() => loadSample(name)}>
          {label}
        </button>
      ))}
      {CHECKBOXES.map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={(event) => changeState({ [key]: event.target.checked })}
          />{" "}
          {label}
        </label>
      ))}
      <label>
        Today is{" "}
        <input
          type="date"
          value={state.date}
          onChange={(event) => changeState({ date: event.target.value })}
        />
      </label>
    </>
  );
}
