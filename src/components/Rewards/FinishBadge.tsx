import { finishBadge } from "../../assets/badges/finishBadge";
import { EmblemView } from "../Illustration/EmblemView";

/** The decorative badge of a finished trail. */
export function FinishBadge({ size }: { size: number }) {
  return <EmblemView emblem={finishBadge} size={size} />;
}
