import BracketLoader from "../../components/bracket/BracketLoader.jsx";
import EditPlayersForm from "../../components/bracket/setup/EditPlayersForm.jsx";
import NewBracketForm from "../../components/bracket/setup/NewBracketForm.jsx";

/** Creates a bracket or, with the parameter `shareSlug`, edits an existing one's players. */
export default function BracketSetupScreen({ route }) {
    const { shareSlug, tournamentId = null } = route.params ?? {};
    if (!shareSlug) {
        return <NewBracketForm tournamentId={tournamentId} />;
    }
    return (
        <BracketLoader shareSlug={shareSlug}>
            {({ bracket, results }) => <EditPlayersForm bracket={bracket} results={results} />}
        </BracketLoader>
    );
}
