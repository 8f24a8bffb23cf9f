import { Platform } from "react-native";

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen, userEvent } from "@testing-library/react-native";

// Installs the gesture and animation mocks that the sheet needs.
import "expo-router/testing-library";

import { SystemDatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DATE = new Date(2026, 2, 5, 12);

async function chooseDate() {
  if (Platform.OS === "android") {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);
    return;
  }
  await act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, CHOSEN_DATE));
  await userEvent.press(screen.getByRole("button", { name: "Done" }));
}

test("confirms the chosen date once", async () => {
  const onConfirm = jest.fn();
  await render(
    <SystemDatePicker
      mode="date"
      title="Date"
      initialValue={new Date(2026, 0, 1, 12)}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );

  await chooseDate();

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
});
