import { zodResolver } from "@hookform/resolvers/zod";
import { inviteRedemptionSchema } from "@spinward/domain";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRedeemInviteCode } from "../../data/players.js";
import { translateError } from "../../locales/translateError.js";
import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CodeInput from "../common/CodeInput.jsx";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { showFlashMessage } from "../layout/flashMessages.js";

/** Takes a friend's invite code. `initialCode` comes from an invite link. */
export default function InviteRedemptionForm({ initialCode }) {
    const { t } = useTranslation();
    const form = useForm({
        resolver: zodResolver(inviteRedemptionSchema),
        defaultValues: { code: initialCode },
    });
    const { field, fieldState } = useController({ control: form.control, name: "code" });
    const redemption = useRedeemInviteCode({
        onSuccess: () => showFlashMessage({ message: t("me.invite.redeemed") }),
    });
    const error = fieldState.error ?? redemption.error;
    const handleRedeem = form.handleSubmit((values) => redemption.mutate(values));

    function handleCodeChange(code) {
        redemption.reset();
        field.onChange(code);
    }

    return (
        <SurfaceCard>
            <View style={styles.text}>
                <AppText role="heading" aria-level={2} variant="title">
                    {t("me.invite.redeemTitle")}
                </AppText>
                <AppText variant="caption">{t("me.invite.redeemHint")}</AppText>
            </View>
            <CodeInput
                label={t("me.invite.codeLabel")}
                value={field.value}
                onChangeText={handleCodeChange}
                onSubmitEditing={handleRedeem}
                readOnly={redemption.isPending}
                error={error && translateError(error)}
            />
            <PillButton
                compact
                variant="secondary"
                label={t("me.invite.redeem")}
                pending={redemption.isPending}
                onPress={handleRedeem}
            />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    text: { gap: spacing.xxs },
});
