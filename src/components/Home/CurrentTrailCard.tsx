import { getLengthSec } from "../../domain/progress/distance";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { useStartHike } from "../../hooks/useStartHike";
import { restartTrail } from "../../store/history/historyThunks";
import type { TrailSnapshot } from "../../types/trail";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { SetupSummary } from "./SetupSummary";
import { TrailProgressSummary } from "./TrailProgressSummary";

interface Props {
  trail: TrailSnapshot;
  distanceSec: number;
}

export function CurrentTrailCard({ trail, distanceSec }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { startHike, isStarting } = useStartHike();
  return (
    <Card>
      <TrailProgressSummary trail={trail} distanceSec={distanceSec} />
      <Divider />
      <SetupSummary />
      {distanceSec < getLengthSec(trail) ? (
        <Button label="Start" icon="hiking" isLoading={isStarting} onPress={startHike} />
      ) : (
        <>
          <Button
            label="Choose next trail"
            icon="map-search-outline"
            onPress={() => navigation.navigate("ParkPicker")}
          />
          <Button
            label="Hike it again"
            variant="secondary"
            onPress={() => dispatch(restartTrail(trail.id))}
          />
        </>
      )}
    </Card>
  );
}
