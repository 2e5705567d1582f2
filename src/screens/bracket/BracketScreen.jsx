import BracketLoader from "../../components/bracket/BracketLoader.jsx";
import BracketViewer from "../../components/bracket/BracketViewer.jsx";
import { useSession } from "../../context/session.js";

export default function BracketScreen({ route: { params } }) {
    const { userId } = useSession();
    // This screen outlives a sign-out, which clears the cached log that its listener continues from.
    return (
        <BracketLoader key={`${userId}_${params.shareSlug}`} shareSlug={params.shareSlug}>
            {(loadedProps) => <BracketViewer {...loadedProps} />}
        </BracketLoader>
    );
}
