import { useAppDispatch } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { intentionMarked } from "../../store/sharedActions";
import { size } from "../../theme/tokens";
import type { Session } from "../../types/session";
import { Icon } from "../Common/Icon";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Touchable } from "../Common/Touchable";

export function IntentionMark({ session }: { session: Session }) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isDone = session.intentionDone;

  function toggleMark(): void {
    haptics.play("selection");
    dispatch(intentionMarked({ sessionId: session.id, isDone: !isDone }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`I finished it: ${session.intention}`}
      aria-checked={isDone}
      onPress={toggleMark}>
      <ListGroup>
        <ListRow
          title="I finished it"
          subtitle={session.intention}
          trailing={
            <Icon
              name={isDone ? "check-circle" : "circle-outline"}
              color={isDone ? "accentText" : "textSecondary"}
              size={size.iconLg}
            />
          }
        />
      </ListGroup>
    </Touchable>
  );
}
