import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText.jsx";
import CardSegment from "../../components/common/CardSegment.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import NoticeStrip from "../../components/common/NoticeStrip.jsx";
import SectionHeader from "../../components/common/SectionHeader.jsx";
import SkeletonList from "../../components/common/SkeletonList.jsx";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import DiamondBalanceCard from "../../components/shop/DiamondBalanceCard.jsx";
import DiamondPackList from "../../components/shop/DiamondPackList.jsx";
import LedgerRow from "../../components/shop/LedgerRow.jsx";
import UncreditedReceiptCard from "../../components/shop/UncreditedReceiptCard.jsx";
import { useSession } from "../../context/session.js";
import { useDiamondLedger, useStoredReceipts } from "../../data/diamonds.js";
import { currencyVisuals } from "../../theme/theme.js";

/**
 * With `requiredDiamonds`, the shop closes as soon as a credit covers that amount. It returns to the draft
 * beneath it or, with `opensTournamentEditor`, goes on to a new tournament.
 */
export default function ShopScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { requiredDiamonds = 0, opensTournamentEditor = false } = route.params ?? {};
    const isFocused = useIsFocused();
    const balance = useSession().account.redDiamonds;
    const [initialBalance] = useState(balance);
    const ledgerQuery = useDiamondLedger();
    const failedReceipts = useStoredReceipts().filter((receipt) => receipt.failureReason !== null);
    const missingCount = requiredDiamonds - balance;
    const isShortfallCovered = initialBalance < requiredDiamonds && missingCount <= 0;

    useEffect(() => {
        if (!isShortfallCovered || !isFocused) {
            return;
        }
        if (opensTournamentEditor) {
            navigation.replace("TournamentEditor");
        } else {
            navigation.goBack();
        }
    }, [isShortfallCovered, isFocused, opensTournamentEditor, navigation]);

    const header = (
        <>
            {missingCount > 0 && (
                <NoticeStrip
                    tone="info"
                    message={t(opensTournamentEditor ? "shop.missingForTournament" : "shop.missingForDraft", {
                        count: missingCount,
                    })}
                />
            )}
            <DiamondBalanceCard balance={balance} />
            {failedReceipts.map((receipt) => (
                <UncreditedReceiptCard key={receipt.storeTransactionId} receipt={receipt} />
            ))}
            <DiamondPackList missingCount={missingCount} />
            <AppText variant="caption">{t("shop.terms")}</AppText>
            <SectionHeader title={t("shop.ledger.title")} />
        </>
    );

    return (
        <ScreenLayout title={t("shop.title")}>
            <PagedList
                query={ledgerQuery}
                header={header}
                gap={0}
                renderItem={({ item, index }) => (
                    <CardSegment isFirst={index === 0} isLast={index === ledgerQuery.rows.length - 1}>
                        <LedgerRow entry={item} />
                    </CardSegment>
                )}
                skeleton={<SkeletonList />}
                empty={
                    <EmptyState
                        compact
                        {...currencyVisuals.diamonds}
                        title={t("shop.ledger.empty.title")}
                        message={t("shop.ledger.empty.message")}
                    />
                }
            />
        </ScreenLayout>
    );
}
