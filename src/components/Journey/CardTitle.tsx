import { AppText } from "../Common/AppText";
import { SplitRow } from "../Common/SplitRow";

export function CardTitle({ title, detail }: { title: string; detail: string }) {
  return (
    <SplitRow>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </SplitRow>
  );
}
