import { illustrations } from "../../assets/illustrations/illustrations";
import { EmblemView } from "./EmblemView";

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** A decorative vignette for an empty, failed or explanatory state. */
export function Illustration({ name, size = 160 }: IllustrationProps) {
  return <EmblemView emblem={illustrations[name]} size={size} />;
}
