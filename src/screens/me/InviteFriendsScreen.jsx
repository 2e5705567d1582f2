import { normalizeCode } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import MenuCard from "../../components/common/MenuCard.jsx";
import MenuRow from "../../components/common/MenuRow.jsx";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import PlayerHeader from "../../components/entities/PlayerHeader.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import InviteCodeCard from "../../components/me/InviteCodeCard.jsx";
import InviteRedemptionForm from "../../components/me/InviteRedemptionForm.jsx";
import { useSession } from "../../context/session.js";
import { formatNumber } from "../../utils/formatting.js";

export default function InviteFriendsScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { profile, account } = useSession();
    const linkedCode = normalizeCode(route.params?.code ?? "");

    const inviterSection = account.invitedBy ? (
        <SurfaceCard>
            <PlayerHeader userId={account.invitedBy} caption={t("me.invite.invitedBy")} />
        </SurfaceCard>
    ) : (
        <InviteRedemptionForm key={linkedCode} initialCode={linkedCode} />
    );
    // Someone who follows an invite link came to use a code, so that section is first.
    return (
        <ScreenLayout title={t("me.menu.invite")} backdrop="arena" scroll>
            {linkedCode ? inviterSection : null}
            <InviteCodeCard code={account.inviteCode} />
            {linkedCode ? null : inviterSection}
            <MenuCard>
                <MenuRow
                    icon="account-group-outline"
                    label={t("me.invite.socialCount")}
                    description={t("me.invite.socialHint")}
                    value={formatNumber(profile.socialCount)}
                    valueVariant="title"
                    onPress={() => navigation.navigate("Leaderboards", { boardName: "social" })}
                />
            </MenuCard>
        </ScreenLayout>
    );
}
