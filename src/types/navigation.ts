import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackNavigationProp, StackScreenProps } from "@react-navigation/stack";

export type TabParamList = {
  Home: undefined;
  Parks: undefined;
  Journey: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `showsErrors` is set when Start was tapped elsewhere with an incomplete setup. */
  SessionSetup: { showsErrors: boolean } | undefined;
  ParkPicker: undefined;
  Trails: { parkId: string };
  SoundPicker: undefined;
  ActiveSession: undefined;
  Recap: undefined;
  /** `startsHike` is true if the paywall interrupted a Start, which then follows a purchase. */
  Paywall: { startsHike: boolean };
  Stamps: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type RootNavigation = StackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
