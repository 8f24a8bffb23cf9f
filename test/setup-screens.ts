import "@shopify/flash-list/jestSetup";
import "react-native-unistyles/mocks";
import "@/styles/unistyles";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// Testing Library would include an icon's glyph in the accessible name of its control.
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
