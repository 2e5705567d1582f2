import { usePlayerName } from "../../../data/profiles.js";
import AppText from "../../common/AppText.jsx";

/** Names who entered a result. It reads a profile, so it needs a session. */
export default function ResultAuthor({ authorId }) {
    return <AppText variant="caption">{` · ${usePlayerName(authorId)}`}</AppText>;
}
