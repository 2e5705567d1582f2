import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../context/session.js";
import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TopAvatar from "../common/TopAvatar.jsx";

const AVATAR_SIZE = 56;

/** Who is signed in, and how. */
export default function AccountCard() {
    const { t } = useTranslation();
    const { userId, profile, account } = useSession();
    return (
        <SurfaceCard>
            <View style={styles.row}>
                <TopAvatar userId={userId} nickname={profile.nickname} size={AVATAR_SIZE} />
                <View style={styles.text}>
                    <AppText variant="title">{profile.nickname}</AppText>
                    <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
                        {account.email ?? t(`settings.authMethods.${account.authMethods[0]}`)}
                    </AppText>
                </View>
            </View>
            {account.suspendedAt && <NoticeStrip tone="error" message={t("errors.account-suspended")} />}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: { flex: 1, gap: spacing.xxs },
});
