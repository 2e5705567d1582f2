import { useNavigation } from "@react-navigation/native";
import { BRACKET_LIMITS, bracketPasswordFormSchema, bracketTitleFormSchema } from "@spinward/domain";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import {
    useChangeBracketPassword,
    useDeleteBracket,
    useRenameBracket,
} from "../../../data/brackets/brackets.js";
import { showErrorMessage, showFlashMessage } from "../../layout/flashMessages.js";
import ActionSheet from "../../modals/ActionSheet.jsx";
import BottomSheet from "../../modals/BottomSheet.jsx";
import ConfirmSheet from "../../modals/ConfirmSheet.jsx";
import SafetyMenuSheet from "../../moderation/SafetyMenuSheet.jsx";
import SingleFieldForm from "./SingleFieldForm.jsx";

/** The "More actions" menu, with the sheets of the owner's actions. */
function BracketMenu({ visible, bracket: { shareSlug, title, ownerId }, role, onChangeView, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [sheetName, setSheetName] = useState(null);
    const getSheetProps = (name) => ({ visible: sheetName === name, onClose: () => setSheetName(null) });
    const rename = useRenameBracket();
    const changePassword = useChangeBracketPassword();
    // The listener may unmount this menu before the request returns, and only the hook's callbacks outlive that.
    const deletion = useDeleteBracket({
        onError: showErrorMessage,
        onSuccess() {
            showFlashMessage({ message: t("bracket.menu.deleted") });
            navigation.goBack();
        },
    });

    async function submitChange(action, values, successMessage) {
        await action.mutateAsync({ shareSlug, ...values });
        showFlashMessage({ message: successMessage });
        setSheetName(null);
    }

    const ownerActions = [
        {
            label: t("bracket.menu.players"),
            icon: "account-edit-outline",
            onPress: () => navigation.navigate("BracketSetup", { shareSlug }),
        },
        { label: t("bracket.menu.rename"), icon: "pencil-outline", onPress: () => setSheetName("rename") },
        {
            label: t("bracket.menu.changePassword"),
            icon: "key-outline",
            onPress: () => setSheetName("password"),
        },
        {
            label: t("bracket.menu.delete"),
            icon: "delete-outline",
            danger: true,
            onPress: () => setSheetName("delete"),
        },
    ];
    const viewActions = [
        { label: t("bracket.views.placements"), icon: "podium", onPress: () => onChangeView("placements") },
        { label: t("bracket.views.history"), icon: "history", onPress: () => onChangeView("history") },
    ];
    const reportAction = role !== "guest" && {
        label: t("bracket.menu.report"),
        icon: "flag-outline",
        onPress: () => setSheetName("report"),
    };

    return (
        <>
            <ActionSheet
                visible={visible}
                title={title}
                actions={[...viewActions, ...(role === "owner" ? ownerActions : [reportAction])]}
                onClose={onClose}
            />
            <BottomSheet title={t("bracket.menu.rename")} {...getSheetProps("rename")}>
                <SingleFieldForm
                    schema={bracketTitleFormSchema}
                    name="title"
                    defaultValue={title}
                    label={t("bracket.setup.titleField")}
                    maxCharacters={BRACKET_LIMITS.titleLength}
                    submitLabel={t("common.save")}
                    onSubmit={(values) => submitChange(rename, values, t("bracket.menu.renamed"))}
                />
            </BottomSheet>
            <BottomSheet title={t("bracket.menu.changePassword")} {...getSheetProps("password")}>
                <SingleFieldForm
                    password
                    schema={bracketPasswordFormSchema}
                    name="password"
                    label={t("bracket.menu.newPassword")}
                    autoComplete="off"
                    message={t("bracket.menu.changePasswordMessage")}
                    submitLabel={t("common.save")}
                    onSubmit={(values) =>
                        submitChange(changePassword, values, t("bracket.menu.passwordChanged"))
                    }
                />
            </BottomSheet>
            <ConfirmSheet
                danger
                title={t("bracket.menu.deleteTitle")}
                message={t("bracket.menu.deleteMessage")}
                confirmLabel={t("common.delete")}
                pending={deletion.isPending}
                onConfirm={() => deletion.mutate(shareSlug)}
                {...getSheetProps("delete")}
            />
            <SafetyMenuSheet
                visible={sheetName === "report"}
                targetType="bracket"
                targetId={shareSlug}
                authorId={ownerId}
                onDismiss={() => setSheetName(null)}
            />
        </>
    );
}

export default memo(BracketMenu);
