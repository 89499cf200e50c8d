import { View, type ViewProps } from "react-native";

/** Holds skeletons or a spinner, which VoiceOver reads as one element named `label`. */
export function LoadingView({ label, ...viewProps }: ViewProps & { label: string }) {
  return <View accessible role="progressbar" aria-label={label} {...viewProps} />;
}
