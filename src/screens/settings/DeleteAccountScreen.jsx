import { accountDeletionSchema, DELETION_CONFIRMATION } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorNotice from "../../components/auth/ErrorNotice.jsx";
import NoticeStrip from "../../components/common/NoticeStrip.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import TextField from "../../components/common/TextField.jsx";
import { showFlashMessage } from "../../components/layout/flashMessages.js";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import DeletionSummary from "../../components/settings/DeletionSummary.jsx";
import { useDeleteAccount } from "../../data/account.js";

export default function DeleteAccountScreen() {
    const { t } = useTranslation();
    const [confirmation, setConfirmation] = useState("");
    const deletion = useDeleteAccount({
        onSuccess: () => showFlashMessage({ message: t("settings.deletion.done") }),
    });

    const footer = (
        <>
            <ErrorNotice error={deletion.error} />
            <TextField
                label={t("settings.deletion.confirmationLabel", { word: DELETION_CONFIRMATION })}
                value={confirmation}
                onChangeText={setConfirmation}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
            />
            <PillButton
                variant="danger"
                label={t("settings.deletion.submit")}
                pending={deletion.isPending}
                disabled={!accountDeletionSchema.safeParse({ confirmation }).success}
                onPress={() => deletion.mutate({ confirmation })}
            />
        </>
    );

    return (
        <ScreenLayout scroll title={t("settings.deletion.title")} footer={footer}>
            <NoticeStrip message={t("settings.deletion.warning")} />
            <DeletionSummary />
        </ScreenLayout>
    );
}
