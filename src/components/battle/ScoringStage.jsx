import { useDeferredValue } from "react";

import { useUnsentScoreCount } from "../../data/scoring.js";
import ScoringControls from "./ScoringControls.jsx";

/** The scorekeeper's stage. A tap paints the new total first, and the rest of the screen follows. */
export default function ScoringStage({ match }) {
    const deferredMatch = useDeferredValue(match);
    const deferredUnsentCount = useDeferredValue(useUnsentScoreCount());
    return <ScoringControls match={deferredMatch} unsentCount={deferredUnsentCount} />;
}
