import { EmptyState } from "../Common/EmptyState";

export type ParkFilter = "all" | "underway" | "stamped";

interface Props {
  filter: ParkFilter;
  query: string;
  onShowAll: () => void;
}

/** Explains why the search or the filter leaves no park. */
export function ParksEmptyState({ filter, query, onShowAll }: Props) {
  const action = { label: "Show all parks", onPress: onShowAll };
  if (query.trim() !== "") {
    const scope = { all: "No park", underway: "No park in progress", stamped: "No stamped park" };
    return (
      <EmptyState
        illustration="no-results"
        title="No parks found"
        message={`${scope[filter]} matches “${query.trim()}”. Try another name or a state.`}
        action={action}
      />
    );
  }
  return filter === "stamped" ? (
    <EmptyState
      illustration="no-history"
      title="No stamps yet"
      message="Finish any trail to stamp its park."
      action={action}
    />
  ) : (
    <EmptyState
      illustration="no-history"
      title="No trail in progress"
      message="Parks appear here while you’re partway along one of their trails."
      action={action}
    />
  );
}
