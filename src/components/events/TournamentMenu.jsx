import { useNavigation } from "@react-navigation/native";
import { listEntrantIds } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { useFinishTournament, useLeaveTournament } from "../../data/tournaments.js";
import RoundIconButton from "../common/RoundIconButton.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ActionSheet from "../modals/ActionSheet.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";
import SafetyMenuSheet from "../moderation/SafetyMenuSheet.jsx";

/** The header's menu: edit and finish for the organiser, leave for an entrant, and report. */
export default function TournamentMenu({ tournament }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const [openSheet, setOpenSheet] = useState(null);
    const tournamentId = tournament.id;
    const isOrganiser = tournament.organiserId === userId;
    const isOpen = tournament.status === "open";
    const handleClose = () => setOpenSheet(null);

    const finish = useFinishTournament({
        onSuccess() {
            showFlashMessage({ message: t("events.finish.done") });
            handleClose();
        },
        onError: showErrorMessage,
    });
    const leave = useLeaveTournament({
        onSuccess() {
            showFlashMessage({ message: t("events.leave.done") });
            handleClose();
            if (!isOrganiser) {
                navigation.popTo("Tabs", { screen: "Events" });
            }
        },
        onError: showErrorMessage,
    });

    const actions = [
        isOrganiser && {
            icon: "pencil-outline",
            label: t("events.menu.edit"),
            onPress: () => navigation.navigate("TournamentEditor", { tournamentId }),
        },
        isOrganiser &&
            isOpen && {
                icon: "flag-checkered",
                label: t("events.finish.action"),
                onPress: () => setOpenSheet("finish"),
            },
        !isOrganiser && {
            icon: "flag-outline",
            label: t("events.menu.report"),
            onPress: () => setOpenSheet("safety"),
        },
        isOpen &&
            listEntrantIds(tournament).includes(userId) && {
                icon: "exit-run",
                label: t("events.leave.action"),
                danger: true,
                onPress: () => setOpenSheet("leave"),
            },
    ];

    return (
        <>
            <RoundIconButton
                icon="dots-horizontal"
                label={t("common.moreActions")}
                onPress={() => setOpenSheet("menu")}
            />
            <ActionSheet visible={openSheet === "menu"} actions={actions} onClose={handleClose} />
            {Object.entries({ finish, leave }).map(([name, action]) => (
                <ConfirmSheet
                    key={name}
                    danger
                    visible={openSheet === name}
                    title={t(`events.${name}.title`)}
                    message={t(`events.${name}.message`)}
                    confirmLabel={t(`events.${name}.action`)}
                    pending={action.isPending}
                    onConfirm={() => action.mutate({ tournamentId })}
                    onClose={handleClose}
                />
            ))}
            <SafetyMenuSheet
                visible={openSheet === "safety"}
                targetType="tournament"
                targetId={tournamentId}
                authorId={tournament.organiserId}
                onDismiss={handleClose}
            />
        </>
    );
}
