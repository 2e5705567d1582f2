import { zodResolver } from "@hookform/resolvers/zod";
import { codeSchema, matchCodeFormSchema, normalizeCode } from "@spinward/domain";
import { useEffect, useEffectEvent } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import CodeScanner from "../../components/battle/CodeScanner.jsx";
import { createOpenMatchAction } from "../../components/battle/createOpenMatchAction.js";
import AppText from "../../components/common/AppText.jsx";
import CodeInput from "../../components/common/CodeInput.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useJoinMatch } from "../../data/matches.js";
import { translateError } from "../../locales/translateError.js";

/** Joins by scan, by a typed code, or by the code of the link that opened it. */
export default function JoinMatchScreen({ navigation, route }) {
    const { t } = useTranslation();
    const linkCode = route.params?.code;
    const form = useForm({ resolver: zodResolver(matchCodeFormSchema), defaultValues: { code: "" } });
    const { field, fieldState } = useController({ control: form.control, name: "code" });
    const joinMatch = useJoinMatch();

    function submitCode({ code }) {
        return joinMatch.mutateAsync({ code }).then(
            ({ matchId }) => navigation.dispatch(createOpenMatchAction(matchId)),
            (error) => form.setError("code", { message: error.reason, params: error.params }),
        );
    }

    const handleJoin = form.handleSubmit(submitCode);

    function handleScan(text) {
        const { success, data: code } = codeSchema.safeParse(text);
        if (!success) {
            return form.setError("code", { message: "code-foreign" });
        }
        form.setValue("code", code);
        return handleJoin();
    }

    const joinByLink = useEffectEvent((code) => {
        form.setValue("code", normalizeCode(code));
        handleJoin();
    });

    useEffect(() => {
        if (linkCode) {
            joinByLink(linkCode);
        }
    }, [linkCode]);

    // The field stays above the keyboard, and beside the camera whatever its permission.
    const codeForm = (
        <>
            <AppText variant="label" align="center">
                {t("battle.join.typeCode")}
            </AppText>
            <CodeInput
                label={t("battle.join.codeLabel")}
                value={field.value}
                error={fieldState.error && translateError(fieldState.error)}
                onChangeText={(code) => form.reset({ code })}
                onSubmitEditing={handleJoin}
            />
            <PillButton label={t("battle.join.submit")} pending={joinMatch.isPending} onPress={handleJoin} />
        </>
    );

    return (
        <ScreenLayout
            scroll
            header="close"
            title={t("battle.join.screenTitle")}
            backdrop="arena"
            footer={codeForm}
        >
            <CodeScanner onScan={handleScan} />
        </ScreenLayout>
    );
}
