import { DIAMOND_PRICES } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PillButton from "../common/PillButton.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import PhotoAttachments from "../media/PhotoAttachments.jsx";
import DiscardSheet from "../modals/DiscardSheet.jsx";
import DiamondCostCard from "../shop/DiamondCostCard.jsx";
import DeleteDraftButton from "./DeleteDraftButton.jsx";
import PublishTournamentSheet from "./PublishTournamentSheet.jsx";
import TournamentFields from "./TournamentFields.jsx";
import { useTournamentEditor } from "./useTournamentEditor.js";

/** The form of a saved `tournament` or, without one, of a new draft. */
export default function TournamentEditor({ tournament }) {
    const { t } = useTranslation();
    const editor = useTournamentEditor(tournament);
    const { isDraft, isSaving, uploads } = editor;

    const footer = (
        <>
            {!uploads.isComplete && (
                <AppText variant="caption" align="center">
                    {t("events.editor.posterIncomplete")}
                </AppText>
            )}
            <View style={styles.buttons}>
                <PillButton
                    variant={isDraft ? "secondary" : "primary"}
                    label={t(isDraft ? "events.editor.saveDraft" : "common.save")}
                    pending={isSaving}
                    disabled={!uploads.isComplete}
                    onPress={editor.saveTournament}
                    style={styles.button}
                />
                {isDraft && (
                    <PillButton
                        label={t("events.publish.action")}
                        disabled={!uploads.isComplete || isSaving}
                        onPress={editor.requestPublication}
                        style={styles.button}
                    />
                )}
            </View>
        </>
    );

    return (
        <ScreenLayout
            scroll
            header="close"
            backdrop="tournament"
            title={t(tournament ? "events.menu.edit" : "events.editor.newTitle")}
            actions={
                tournament &&
                isDraft && (
                    <DeleteDraftButton tournamentId={tournament.id} onDeleted={editor.closeDeletedDraft} />
                )
            }
            footer={footer}
        >
            <TournamentFields form={editor.form} isDraft={isDraft} />
            <PhotoAttachments uploads={uploads} title={t("events.editor.poster")} disabled={isSaving} />
            {isDraft && <DiamondCostCard price={DIAMOND_PRICES.tournament} />}
            <PublishTournamentSheet
                draft={editor.draftToPublish}
                publication={editor.publication}
                onConfirm={editor.confirmPublication}
                onClose={editor.cancelPublication}
            />
            <DiscardSheet guard={editor.guard} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", gap: spacing.gap },
    button: { flex: 1 },
});
