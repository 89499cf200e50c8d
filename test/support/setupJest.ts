import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native/Libraries/Modal/Modal", () => jest.requireActual("./MockModal"));

configure({ asyncUtilTimeout: 15_000 });
setUpTests();
