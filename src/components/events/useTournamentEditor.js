import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { DEFAULT_START_TOKENS, DIAMOND_PRICES, tournamentFormSchema } from "@spinward/domain";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { usePhotoUploads } from "../../data/photoUploads.js";
import { usePublishTournament, useSaveTournament } from "../../data/tournaments.js";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import { useDiscardGuard } from "../modals/useDiscardGuard.js";

const NEW_TOURNAMENT = {
    name: "",
    description: "",
    prizes: "",
    startTokens: DEFAULT_START_TOKENS,
    posterUrl: null,
    status: "draft",
};

/** The editor's state and actions, for a saved `tournament` or, without one, a new draft. */
export function useTournamentEditor(tournament) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const balance = useSession().account.redDiamonds;
    const [{ id: tournamentId, name, description, prizes, startTokens, posterUrl, status }] = useState(
        () => tournament ?? { ...NEW_TOURNAMENT, id: randomUUID() },
    );
    const isDraft = status === "draft";
    const form = useForm({
        resolver: zodResolver(tournamentFormSchema),
        defaultValues: { name, description, prizes, startTokens: String(startTokens) },
    });
    const uploads = usePhotoUploads({ maxCount: 1, initialPhotos: posterUrl ? [{ url: posterUrl }] : [] });
    const guard = useDiscardGuard(form.formState.isDirty || uploads.hasChanges);
    const saving = useSaveTournament({ isDraft });
    const publication = usePublishTournament();
    const [draftToPublish, setDraftToPublish] = useState(null);

    function buildRequest(fields) {
        return { ...fields, tournamentId, posterUrl: uploads.imageUrls[0] ?? null };
    }

    function openShop() {
        navigation.navigate("Shop", { requiredDiamonds: DIAMOND_PRICES.tournament });
    }

    function saveFields(fields) {
        saving.mutate(buildRequest(fields), {
            onSuccess() {
                showFlashMessage({
                    message: t(isDraft ? "events.editor.draftSaved" : "events.editor.saved"),
                });
                guard.allowLeave();
                if (isDraft) {
                    navigation.popTo("Tabs", { screen: "Events" });
                } else {
                    navigation.goBack();
                }
            },
            onError: showErrorMessage,
        });
    }

    function requestPublication(fields) {
        // After a lost response the balance may be low because the tournament is paid for; the server knows.
        if (balance < DIAMOND_PRICES.tournament && !publication.isError) {
            openShop();
        } else {
            setDraftToPublish(buildRequest(fields));
        }
    }

    function confirmPublication() {
        publication.mutate(draftToPublish, {
            onSuccess() {
                showFlashMessage({ message: t("events.publish.done") });
                guard.allowLeave();
                navigation.popTo("TournamentDetail", { tournamentId, showsInvite: true });
            },
            onError({ reason }) {
                if (reason === "insufficient-diamonds") {
                    publication.reset();
                    setDraftToPublish(null);
                    openShop();
                }
            },
        });
    }

    function closeDeletedDraft() {
        showFlashMessage({ message: t("events.deleteDraft.done") });
        guard.allowLeave();
        navigation.popTo("Tabs", { screen: "Events" });
    }

    return {
        isDraft,
        form,
        uploads,
        guard,
        isSaving: saving.isPending,
        publication,
        draftToPublish,
        saveTournament: form.handleSubmit(saveFields),
        requestPublication: form.handleSubmit(requestPublication),
        confirmPublication,
        cancelPublication: () => setDraftToPublish(null),
        closeDeletedDraft,
    };
}
