import { act, screen } from "@testing-library/react-native";

import { createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** One copy belongs to the root host, and one to each open modal screen. */
const queryToastCopies = () => screen.queryAllByText(/^Reminder set for/, INCLUDE_HIDDEN);

describe("a toast while the period editor's iOS modal stays open", () => {
  beforeEach(async () => {
    const { services, periodId } = await createTestContext();
    await renderApp(services, `/edit/period?id=${periodId}`);
    await press("Reminder: Not set");
    await press("Save reminder");
  });

  test("is also drawn inside the modal", () => {
    expect(queryToastCopies()).toHaveLength(2);
  });

  test("is exposed to screen readers once", () => {
    expect(screen.getAllByText(/^Reminder set for/)).toHaveLength(1);
  });

  test("leaves the modal after 3 seconds", async () => {
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(queryToastCopies()).toHaveLength(1);
  });
});
