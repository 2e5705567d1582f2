import { useTranslation } from "react-i18next";

import SkeletonGroup from "../common/SkeletonGroup.jsx";
import PairedMatchLayout from "./PairedMatchLayout.jsx";
import StakeSlots from "./StakeSlots.jsx";
import StakingForm from "./StakingForm.jsx";
import { useStakeBalance } from "./useStakeBalance.js";

/** The stakes and the target. The form waits for the balance, which limits its first value. */
export default function StakingStage({ match }) {
    const { t } = useTranslation();
    const balance = useStakeBalance(match.tournamentId);
    if (balance === undefined) {
        return (
            <PairedMatchLayout scroll match={match} title={t("battle.staking.title")}>
                <StakeSlots match={match} />
                <SkeletonGroup count={1} />
            </PairedMatchLayout>
        );
    }
    return <StakingForm match={match} balance={balance} />;
}
