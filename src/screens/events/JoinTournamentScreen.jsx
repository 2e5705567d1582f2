import { zodResolver } from "@hookform/resolvers/zod";
import { codeSchema, joinTournamentRequestSchema, normalizeCode } from "@spinward/domain";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import CodeScanner from "../../components/battle/CodeScanner.jsx";
import AppText from "../../components/common/AppText.jsx";
import CodeInput from "../../components/common/CodeInput.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import { useJoinWithMessage } from "../../components/events/useJoinWithMessage.js";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { translateError } from "../../locales/translateError.js";
import { colors } from "../../theme/theme.js";

/** A link fills in its code, and the user still confirms: joining shows them to the other entrants. */
export default function JoinTournamentScreen({ navigation, route }) {
    const { t } = useTranslation();
    const [isScanning, setIsScanning] = useState(false);
    const join = useJoinWithMessage();
    const form = useForm({
        resolver: zodResolver(joinTournamentRequestSchema),
        values: { code: normalizeCode(route.params?.code ?? "") },
    });
    const { field, fieldState } = useController({ control: form.control, name: "code" });
    const error = fieldState.error ?? join.error;

    const handleJoin = form.handleSubmit((request) => {
        if (!join.isPending) {
            join.mutate(request, {
                onSuccess: ({ tournamentId }) => navigation.replace("TournamentDetail", { tournamentId }),
            });
        }
    });

    function handleCodeChange(code) {
        join.reset();
        form.clearErrors();
        form.setValue("code", code);
    }

    async function handleScan(text) {
        const { data: code } = codeSchema.safeParse(text);
        if (code) {
            handleCodeChange(code);
            setIsScanning(false);
            await handleJoin();
        } else {
            form.setError("code", { message: "tournament-qr-foreign" });
        }
    }

    function handleScannerToggle() {
        Keyboard.dismiss();
        setIsScanning(!isScanning);
    }

    return (
        <ScreenLayout
            scroll
            backdrop="tournament"
            title={t("events.join.title")}
            footer={
                <PillButton label={t("events.join.action")} pending={join.isPending} onPress={handleJoin} />
            }
        >
            <SurfaceCard>
                <AppText color={colors.onSurfaceVariant}>{t("events.join.instructions")}</AppText>
                <CodeInput
                    label={t("events.join.codeLabel")}
                    value={field.value}
                    error={error && translateError(error)}
                    autoFocus={!route.params?.code}
                    returnKeyType="join"
                    onChangeText={handleCodeChange}
                    onSubmitEditing={handleJoin}
                />
            </SurfaceCard>
            {isScanning && <CodeScanner onScan={handleScan} />}
            <PillButton
                variant="secondary"
                icon={isScanning ? "camera-off-outline" : "qrcode-scan"}
                label={t(isScanning ? "events.join.stopScanning" : "events.join.scan")}
                onPress={handleScannerToggle}
            />
        </ScreenLayout>
    );
}
