import { DIAMOND_PACKS, findCoveringPack } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../context/connectivity.js";
import { useServices } from "../../context/services.js";
import { usePackPrices, usePurchasePack } from "../../data/diamonds.js";
import { translateError } from "../../locales/translateError.js";
import NoticeStrip from "../common/NoticeStrip.jsx";
import DiamondPackRow from "./DiamondPackRow.jsx";
import { showCreditMessage } from "./showCreditMessage.js";
import { useContactSupport } from "./useContactSupport.js";

/** The packs, and the state of the latest purchase. The smallest pack that covers `missingCount` stands out. */
export default function DiamondPackList({ missingCount }) {
    const { t } = useTranslation();
    const isAvailable = useServices().billing.isAvailable();
    const isOnline = useIsOnline();
    const contactSupport = useContactSupport();
    const { data: prices } = usePackPrices();
    const purchase = usePurchasePack({ onSuccess: showCreditMessage });

    return (
        <>
            {!isAvailable && (
                <NoticeStrip
                    icon="store-off-outline"
                    message={t("errors.billing-unavailable")}
                    actionLabel={t("shop.support.contact")}
                    onAction={() => contactSupport()}
                />
            )}
            {purchase.error && (
                <NoticeStrip
                    tone={purchase.error.reason === "purchase-cancelled" ? "info" : "error"}
                    message={translateError(purchase.error)}
                />
            )}
            {DIAMOND_PACKS.map((pack, index) => {
                const isBeingBought = purchase.isPending && purchase.variables === pack.productId;
                return (
                    <DiamondPackRow
                        key={pack.productId}
                        pack={pack}
                        gemCount={index + 1}
                        price={isAvailable ? prices?.[pack.productId] : undefined}
                        isSuggested={pack === findCoveringPack(missingCount)}
                        pending={isBeingBought}
                        disabled={!isBeingBought && (!isAvailable || !isOnline || purchase.isPending)}
                        onPurchase={() => purchase.mutate(pack.productId)}
                    />
                );
            })}
        </>
    );
}
