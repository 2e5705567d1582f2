import { zodResolver } from "@hookform/resolvers/zod";
import { profileEditSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ErrorNotice from "../../components/auth/ErrorNotice.jsx";
import ProfileFields from "../../components/auth/ProfileFields.jsx";
import ProfilePreview from "../../components/auth/ProfilePreview.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import SurfaceCard from "../../components/common/SurfaceCard.jsx";
import { showFlashMessage } from "../../components/layout/flashMessages.js";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import DiscardSheet from "../../components/modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../../components/modals/useDiscardGuard.js";
import { useSession } from "../../context/session.js";
import { useUpdateProfile } from "../../data/account.js";

export default function EditProfileScreen({ navigation }) {
    const { t } = useTranslation();
    const { nickname, homeCity } = useSession().profile;
    const profileUpdate = useUpdateProfile();
    const form = useForm({ resolver: zodResolver(profileEditSchema), defaultValues: { nickname, homeCity } });
    const discardGuard = useDiscardGuard(form.formState.isDirty);

    function handleSaved() {
        showFlashMessage({ message: t("settings.editProfile.saved") });
        discardGuard.allowLeave();
        navigation.goBack();
    }

    const footer = (
        <>
            <ErrorNotice error={profileUpdate.error} />
            <PillButton
                label={t("common.save")}
                pending={profileUpdate.isPending}
                onPress={form.handleSubmit((values) =>
                    profileUpdate.mutate(values, { onSuccess: handleSaved }),
                )}
            />
        </>
    );

    return (
        <ScreenLayout scroll backdrop="profile" title={t("settings.editProfile.title")} footer={footer}>
            <ProfilePreview control={form.control} caption={t("settings.editProfile.caption")} />
            <SurfaceCard>
                <ProfileFields control={form.control} />
            </SurfaceCard>
            <DiscardSheet guard={discardGuard} />
        </ScreenLayout>
    );
}
