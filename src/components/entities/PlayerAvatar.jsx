import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useProfile } from "../../data/profiles.js";
import { sizes } from "../../theme/theme.js";
import PressableSurface from "../common/PressableSurface.jsx";
import TopAvatar from "../common/TopAvatar.jsx";

/** A player's top. It opens their profile, unless `opensProfile` is false, as inside another control. */
export default function PlayerAvatar({
    userId,
    size = sizes.touchTarget,
    opensProfile = true,
    ...avatarProps
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: profile } = useProfile(userId);
    const avatar = <TopAvatar userId={userId} nickname={profile?.nickname} size={size} {...avatarProps} />;
    if (!opensProfile || !profile) {
        return avatar;
    }
    return (
        <PressableSurface
            label={t("app.openProfile", { name: profile.nickname })}
            hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
            onPress={() => navigation.navigate("PlayerProfile", { userId })}
        >
            {avatar}
        </PressableSurface>
    );
}
