import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePublicPages } from "../../components/auth/usePublicPages.js";
import AppText from "../../components/common/AppText.jsx";
import MenuCard from "../../components/common/MenuCard.jsx";
import MenuRow from "../../components/common/MenuRow.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import AccountCard from "../../components/settings/AccountCard.jsx";
import LanguageSheet from "../../components/settings/LanguageSheet.jsx";
import SignOutSheet from "../../components/settings/SignOutSheet.jsx";
import { useServices } from "../../context/services.js";
import { useSession } from "../../context/session.js";
import { spacing } from "../../theme/theme.js";

export default function SettingsScreen({ navigation }) {
    const { t, i18n } = useTranslation();
    const { supportEmail } = useServices().config;
    const { account } = useSession();
    const { openPage } = usePublicPages();
    const [openSheet, setOpenSheet] = useState(null);

    const pageRows = [
        { path: "support", icon: "lifebuoy", label: t("settings.support"), description: supportEmail },
        { path: "privacy", icon: "shield-lock-outline", label: t("accounts.privacy") },
        { path: "terms", icon: "file-document-outline", label: t("accounts.terms") },
    ];

    return (
        <ScreenLayout scroll title={t("settings.title")}>
            <AccountCard />
            <MenuCard>
                <MenuRow
                    icon="account-edit-outline"
                    label={t("settings.editProfile.title")}
                    onPress={() => navigation.navigate("EditProfile")}
                />
                <MenuRow
                    icon="translate"
                    label={t("settings.language")}
                    value={t(`settings.languageNames.${i18n.language}`)}
                    onPress={() => setOpenSheet("language")}
                />
                <MenuRow
                    icon="account-cancel-outline"
                    label={t("settings.blockedPlayers")}
                    onPress={() => navigation.navigate("BlockedPlayers")}
                />
                {account.roles.includes("moderator") && (
                    <MenuRow
                        icon="flag-outline"
                        label={t("settings.moderationQueue")}
                        onPress={() => navigation.navigate("ModerationQueue")}
                    />
                )}
            </MenuCard>
            <MenuCard>
                {pageRows.map(({ path, ...rowProps }) => (
                    <MenuRow
                        key={path}
                        role="link"
                        trailingIcon="open-in-new"
                        onPress={() => openPage(path)}
                        {...rowProps}
                    />
                ))}
            </MenuCard>
            <MenuCard>
                <MenuRow
                    icon="logout"
                    label={t("app.signOut")}
                    trailingIcon={null}
                    onPress={() => setOpenSheet("signOut")}
                />
                <MenuRow
                    danger
                    icon="delete-outline"
                    label={t("settings.deletion.title")}
                    onPress={() => navigation.navigate("DeleteAccount")}
                />
            </MenuCard>
            <View style={styles.about}>
                <AppText variant="caption" align="center">
                    {t("settings.nonAffiliation")}
                </AppText>
                <AppText selectable variant="caption" align="center">
                    {t("settings.version", { version: Constants.expoConfig.version })}
                </AppText>
            </View>
            <LanguageSheet visible={openSheet === "language"} onClose={() => setOpenSheet(null)} />
            <SignOutSheet visible={openSheet === "signOut"} onClose={() => setOpenSheet(null)} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    about: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
