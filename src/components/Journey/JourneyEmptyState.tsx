import type { ComponentProps } from "react";
import { useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { EmptyState } from "../Common/EmptyState";

type Props = Pick<ComponentProps<typeof EmptyState>, "illustration" | "title" | "message">;

/** An empty state whose action leads to the first hike. */
export function JourneyEmptyState(props: Props) {
  const navigation = useRootNavigation();
  const hasTrail = useAppSelector(state => state.lastSetup.trail !== null);
  const action = hasTrail
    ? { label: "Plan a hike", onPress: () => navigation.navigate("SessionSetup") }
    : { label: "Find a trail", onPress: () => navigation.navigate("Tabs", { screen: "Parks" }) };
  return <EmptyState {...props} action={action} />;
}
