import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useServices } from "../../context/services.js";
import { useSession } from "../../context/session.js";
import { showFlashMessage } from "../layout/flashMessages.js";

/** Returns a function that opens an email to support, with the IDs that an operator needs for a grant. */
export function useContactSupport() {
    const { t } = useTranslation();
    const { supportEmail } = useServices().config;
    const { userId } = useSession();

    return function contactSupport(receipt) {
        const lines = [t("shop.support.userId", { userId }), receipt && t("shop.support.receipt", receipt)];
        const subject = encodeURIComponent(t("shop.support.subject"));
        const body = encodeURIComponent(lines.filter(Boolean).join("\r\n"));
        Linking.openURL(`mailto:${supportEmail}?subject=${subject}&body=${body}`).catch(() =>
            showFlashMessage({ tone: "info", message: t("shop.support.address", { supportEmail }) }),
        );
    };
}
