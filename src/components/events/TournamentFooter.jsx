import { useNavigation } from "@react-navigation/native";
import { listEntrantIds } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import NoticeStrip from "../common/NoticeStrip.jsx";
import PillButton from "../common/PillButton.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { useJoinWithMessage } from "./useJoinWithMessage.js";

/** The main action of a draft or an open tournament. `ownEntry` is undefined until the standings are known. */
export default function TournamentFooter({ tournament, ownEntry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const join = useJoinWithMessage({ onError: showErrorMessage });
    const tournamentId = tournament.id;

    if (tournament.status === "draft") {
        return (
            <PillButton
                icon="pencil-outline"
                label={t("events.menu.edit")}
                onPress={() => navigation.navigate("TournamentEditor", { tournamentId })}
            />
        );
    }
    if (!listEntrantIds(tournament).includes(userId)) {
        // The cached copy of a tournament has no code.
        return (
            <PillButton
                variant="secondary"
                icon="account-plus-outline"
                label={t("events.detail.enter")}
                disabled={!tournament.inviteCode}
                pending={join.isPending}
                onPress={() => join.mutate({ code: tournament.inviteCode })}
            />
        );
    }
    if (ownEntry?.tokens === 0) {
        return <NoticeStrip tone="info" message={t("events.detail.noTokens")} />;
    }
    return (
        <PillButton
            icon="sword-cross"
            label={t("events.detail.battle")}
            onPress={() => navigation.popTo("Tabs", { screen: "Battle", params: { tournamentId } })}
        />
    );
}
