import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useUpdatePlayerNames } from "../../../data/brackets/brackets.js";
import { showFlashMessage } from "../../layout/flashMessages.js";
import ScreenLayout from "../../layout/ScreenLayout.jsx";
import DiscardSheet from "../../modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../../modals/useDiscardGuard.js";
import PlayerListEditor from "./PlayerListEditor.jsx";
import SetupFooter from "./SetupFooter.jsx";
import { usePlayerList } from "./usePlayerList.js";

export default function EditPlayersForm({ bracket: { shareSlug, tournamentId, playerNames }, results }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const playerList = usePlayerList(playerNames);
    const update = useUpdatePlayerNames();
    const guard = useDiscardGuard(playerList.hasChanges);

    function handleSaved() {
        showFlashMessage({ message: t("bracket.setup.playersSaved") });
        guard.allowLeave();
        navigation.goBack();
    }

    function handleSavePlayers(areNamesValid) {
        if (areNamesValid) {
            update.mutate({ shareSlug, playerNames: playerList.names }, { onSuccess: handleSaved });
        }
    }

    const footer = (
        <SetupFooter
            label={t("bracket.setup.savePlayers")}
            playerNames={playerList.names}
            request={update}
            onSubmit={handleSavePlayers}
        />
    );
    return (
        <ScreenLayout header="close" title={t("bracket.menu.players")} footer={footer}>
            <PlayerListEditor
                playerList={playerList}
                tournamentId={tournamentId}
                isSeedingLocked={results.length > 0}
            />
            <DiscardSheet guard={guard} />
        </ScreenLayout>
    );
}
