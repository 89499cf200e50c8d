import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native/Libraries/Modal/Modal", () => jest.requireActual("./MockModal"));

configure({ asyncUtilTimeout: 15_000 });
setUpTests();

// Testing Library's own hook yields to the event loop before it unmounts, so the pending timers of
// transitions and lists would update state outside `act`. The `pure` import lets this one run first.
afterEach(cleanupAsync);
