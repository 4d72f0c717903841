import { formatDistance } from '@/core/format/distance';
import {
  activeTabOf,
  DistanceFigure,
  EditChange,
  liveDistanceM,
  RouteDetail,
  SummaryCard,
  useDrafts,
  useLiveFigure,
} from '@/features/drawing';
import { EffortReadout } from '@/features/effort';

type Format = (distanceM: number) => string;

function LiveLength({ format }: { format: Format }) {
  return useLiveFigure((live, drafts) =>
    format(liveDistanceM(live, drafts) ?? 0),
  );
}

const showLength = (format: Format) => <LiveLength format={format} />;

/** The open route's figures, which follow the finger during a gesture. */
export function LiveSummary() {
  const mode = useDrafts((state) => activeTabOf(state).draft.mode);
  const measured = useLiveFigure(
    (live, drafts) => liveDistanceM(live, drafts) !== undefined,
  );
  return (
    <SummaryCard
      opens
      distance={
        <>
          <DistanceFigure>
            {measured && showLength(formatDistance)}
          </DistanceFigure>
          <EditChange />
        </>
      }
      detail={<RouteDetail />}
    >
      <EffortReadout
        mode={mode}
        showLength={measured ? showLength : undefined}
      />
    </SummaryCard>
  );
}
