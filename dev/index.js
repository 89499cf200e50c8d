import { AppRegistry } from "react-native";
import BootSplash from "react-native-bootsplash";
import { name as appName } from "../app.json";
import { SimulatorApp } from "./SimulatorApp";

// The stand-in for the system service does not reach the native launch screen.
void BootSplash.hide();

AppRegistry.registerComponent(appName, () => SimulatorApp);
