import { useState } from "react";
import { useTranslation } from "react-i18next";

import { colors } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import PillButton from "../../common/PillButton.jsx";
import BottomSheet from "../../modals/BottomSheet.jsx";
import { formatMatchSummary, formatMatchTitle } from "../matchText.js";
import ResultSheet from "./ResultSheet.jsx";

const EDITING_ROLES = ["owner", "editor", "expired"];

/** Opens a match: for editing where the `role` and the match allow it, otherwise to read its names in full. */
export default function MatchSheet({ bracket, results, match, role, accessLabel, onRequestAccess, onClose }) {
    const { t } = useTranslation();
    const isPlayable = match?.status === "ready" || match?.status === "finished";
    const hasEditingRole = EDITING_ROLES.includes(role);
    // Editing continues whatever happens to the match or the grant, so that typed scores are not lost.
    const [isEditing, setIsEditing] = useState(false);
    if (!isEditing && isPlayable && hasEditingRole) {
        setIsEditing(true);
    }

    if (isEditing) {
        return (
            <ResultSheet
                bracket={bracket}
                results={results}
                match={match}
                isOwner={role === "owner"}
                onClose={onClose}
            />
        );
    }
    if (!match) {
        return null;
    }
    return (
        <BottomSheet visible title={formatMatchTitle(t, match)} onClose={onClose}>
            <AppText variant="title">{formatMatchSummary(t, match)}</AppText>
            {!isPlayable && (
                <AppText color={colors.onSurfaceVariant}>
                    {t(match.status === "bye" ? "bracket.match.bye" : "bracket.match.waiting")}
                </AppText>
            )}
            {isPlayable && (
                <PillButton
                    variant="secondary"
                    icon="lock-outline"
                    label={accessLabel}
                    onPress={onRequestAccess}
                />
            )}
        </BottomSheet>
    );
}
