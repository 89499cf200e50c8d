import type { Recap } from "../../domain/progress/recap";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useStartHike } from "../../hooks/useStartHike";
import { BREAK_MIN, dismissRecap, startBreak } from "../../store/activeSession/sessionThunks";
import { Button } from "../Common/Button";
import { ButtonRow } from "../Common/ButtonRow";

export function RecapActions({ recap }: { recap: Recap }) {
  const dispatch = useAppDispatch();
  const { startHike, isStarting } = useStartHike();
  return (
    <>
      <Button label="Done" onPress={() => void dispatch(dismissRecap())} />
      <ButtonRow>
        {recap.session.state === "completed" && (
          <Button
            variant="secondary"
            label={`${BREAK_MIN} min break`}
            onPress={() => dispatch(startBreak())}
          />
        )}
        <Button variant="secondary" label="Hike again" isLoading={isStarting} onPress={startHike} />
      </ButtonRow>
    </>
  );
}
