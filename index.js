import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import { AppRoot } from "./src/app/AppRoot";
import { createDeviceServices } from "./src/app/createDeviceServices";

const services = createDeviceServices();

function App() {
  return createElement(AppRoot, { services });
}

AppRegistry.registerComponent(appName, () => App);
