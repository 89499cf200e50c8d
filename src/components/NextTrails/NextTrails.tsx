import { shallowEqual } from "react-redux";
import { getLengthSec } from "../../domain/progress/distance";
import { formatDuration } from "../../helpers/formatTime";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectHistorySummary } from "../../store/history/historySelectors";
import { selectNextTrails } from "../../store/lastSetup/lastSetupSelectors";
import { trailSelected } from "../../store/lastSetup/lastSetupSlice";
import { size } from "../../theme/tokens";
import type { TrailSnapshot } from "../../types/trail";
import { formatDistance } from "../Common/formatDistance";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Section } from "../Common/Section";
import { RouteThumbnail } from "../Route/RouteThumbnail";

interface Props {
  finishedTrail: TrailSnapshot;
  /** Called after a suggestion has become the chosen trail. */
  onSelected?: () => void;
}

export function NextTrails({ finishedTrail, onSelected }: Props) {
  const dispatch = useAppDispatch();
  const trails = useAppSelector(state => selectNextTrails(state, finishedTrail), shallowEqual);
  const { progressByTrailId } = useAppSelector(selectHistorySummary);
  if (trails.length === 0) return null;

  function renderRow(trail: TrailSnapshot) {
    const lengthSec = getLengthSec(trail);
    const distanceSec = progressByTrailId.get(trail.id)?.distanceSec ?? 0;
    const remainingSec = lengthSec - distanceSec;
    const miles = formatDistance(remainingSec);
    const extent =
      distanceSec > 0 ? `${miles} to go` : `${miles} · ${formatDuration(remainingSec)}`;
    return (
      <ListRow
        key={trail.id}
        title={trail.name}
        subtitle={`${trail.parkName} · ${extent}`}
        leading={
          <RouteThumbnail
            encodedRoute={trail.encodedRoute}
            progress={distanceSec / lengthSec}
            size={size.touchTarget}
          />
        }
        onPress={() => {
          dispatch(trailSelected(trail));
          onSelected?.();
        }}
      />
    );
  }

  return (
    <Section title="Where to next?">
      <ListGroup>{trails.map(renderRow)}</ListGroup>
    </Section>
  );
}
