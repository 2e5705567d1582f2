import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../components/common/AppText.jsx";
import LoadingTop from "../components/common/LoadingTop.jsx";
import PillButton from "../components/common/PillButton.jsx";
import ScreenLayout from "../components/layout/ScreenLayout.jsx";
import { useIsOnline } from "../context/connectivity.js";
import { useSignOut } from "../data/session.js";

/** Shown between a sign-in and the first read of the profile. Without a connection it offers a way back. */
export default function ConnectingScreen() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const signOut = useSignOut();
    return (
        <ScreenLayout
            header="none"
            backdrop="brand"
            contentStyle={styles.content}
            footer={
                !isOnline && (
                    <PillButton
                        variant="secondary"
                        label={t("app.signOut")}
                        onPress={() => signOut.mutate()}
                    />
                )
            }
        >
            <LoadingTop size={96} />
            <AppText variant="caption">{t("app.connecting")}</AppText>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: "center", justifyContent: "center" },
});
