import { Alert } from "react-native";

import { createDialogs } from "./dialogs";

const CONFIRMATION = { title: "Delete?", message: "This can’t be undone.", confirmLabel: "Delete" };

test.each([
  ["the confirm button", (buttons) => buttons[1].onPress(), true],
  ["the cancel button", (buttons) => buttons[0].onPress(), false],
  ["a dismissal", (_buttons, options) => options.onDismiss(), false],
])("confirm resolves after %s", async (_name, respond, expectedResult) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons, options) => respond(buttons, options));

  expect(await createDialogs().confirm(CONFIRMATION)).toBe(expectedResult);
});
