import { findDiamondPack } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDiscardReceipt, useRetryReceipts } from "../../data/diamonds.js";
import { translateError } from "../../locales/translateError.js";
import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";
import { showCreditMessage } from "./showCreditMessage.js";
import { useContactSupport } from "./useContactSupport.js";

const STATES_BY_REASON = { "purchase-pending": "pending", "receipt-invalid": "invalid" };
const STATE_VISUALS = {
    pending: { icon: "clock-outline", color: colors.tertiary },
    uncredited: { icon: "receipt-text-check-outline", color: colors.gold },
    invalid: { icon: "alert-circle-outline", color: colors.error },
};

function handleRetryResult(result) {
    showCreditMessage(result);
    if (result.diamondCount === 0 && result.error) {
        showFlashMessage({ tone: "info", message: translateError(result.error) });
    }
}

/** A purchase that awaits payment, is paid but not credited, or is unknown to the store. */
export default function UncreditedReceiptCard({ receipt }) {
    const { t } = useTranslation();
    const [isDiscarding, setIsDiscarding] = useState(false);
    const contactSupport = useContactSupport();
    const retry = useRetryReceipts({ onSuccess: handleRetryResult, onError: showErrorMessage });
    const discard = useDiscardReceipt({ onError: showErrorMessage });
    const state = STATES_BY_REASON[receipt.failureReason] ?? "uncredited";
    const { icon, color } = STATE_VISUALS[state];

    return (
        <SurfaceCard tint={color} style={styles.card}>
            <View role="status" aria-live="polite" collapsable={false} style={styles.row}>
                <AppIcon name={icon} color={color} />
                <AppText variant="bodyStrong" style={styles.title}>
                    {t(`shop.receipt.${state}.title`)}
                </AppText>
            </View>
            <AppText variant="caption" color={colors.onSurface}>
                {t(`shop.receipt.${state}.message`, findDiamondPack(receipt.productId))}
            </AppText>
            <View style={[styles.row, styles.actions]}>
                <PillButton
                    compact
                    variant="secondary"
                    label={t("shop.receipt.check")}
                    pending={retry.isPending}
                    onPress={() => retry.mutate()}
                />
                {state !== "pending" && (
                    <PillButton
                        variant="text"
                        label={t("shop.support.contact")}
                        onPress={() => contactSupport(receipt)}
                    />
                )}
                {state === "invalid" && (
                    <PillButton
                        variant="text"
                        label={t("shop.receipt.discard.action")}
                        onPress={() => setIsDiscarding(true)}
                    />
                )}
            </View>
            <ConfirmSheet
                danger
                visible={isDiscarding}
                title={t("shop.receipt.discard.title")}
                message={t("shop.receipt.discard.message")}
                confirmLabel={t("shop.receipt.discard.action")}
                pending={discard.isPending}
                onConfirm={() => discard.mutate(receipt)}
                onClose={() => setIsDiscarding(false)}
            />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    title: { flex: 1 },
    actions: { flexWrap: "wrap" },
});
