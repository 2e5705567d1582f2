import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ScreenLayout from "../layout/ScreenLayout.jsx";
import { useAndroidBack } from "../layout/useAndroidBack.js";
import CurrencyLabel from "./CurrencyLabel.jsx";
import LeaveMatchSheet from "./LeaveMatchSheet.jsx";

/** The frame of a match that has two players. Closing it, or Android's back button, asks before leaving. */
export default function PairedMatchLayout({ match, isHostOutOfContact = false, children, ...layoutProps }) {
    const { t } = useTranslation();
    const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);

    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useAndroidBack(() => setIsLeaveSheetVisible(true));

    return (
        <ScreenLayout
            header="close"
            backdrop="arena"
            backLabel={t("battle.leave.open")}
            toolbar={
                <CurrencyLabel tournamentId={match.tournamentId} tournamentName={match.tournamentName} />
            }
            onBack={() => setIsLeaveSheetVisible(true)}
            {...layoutProps}
        >
            {children}
            {isLeaveSheetVisible && (
                <LeaveMatchSheet
                    match={match}
                    isHostOutOfContact={isHostOutOfContact}
                    onClose={() => setIsLeaveSheetVisible(false)}
                />
            )}
        </ScreenLayout>
    );
}
