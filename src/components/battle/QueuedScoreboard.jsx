import { useScoreQueueValue } from "../../data/scoring.js";
import Scoreboard from "./Scoreboard.jsx";

/** The scorekeeper's totals, read straight from the score queue once it holds `match`. */
export default function QueuedScoreboard({ match, names }) {
    const queuedMatch = useScoreQueueValue((snapshot) => snapshot.match);
    return <Scoreboard match={queuedMatch?.id === match.id ? queuedMatch : match} names={names} />;
}
