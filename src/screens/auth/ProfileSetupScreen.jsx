import { zodResolver } from "@hookform/resolvers/zod";
import { INITIAL_STAR_COINS, profileSetupSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import NewProfileSection from "../../components/auth/NewProfileSection.jsx";
import { NEW_PROFILE_DEFAULTS, setRequestError } from "../../components/auth/newProfileForm.js";
import ProfilePreview from "../../components/auth/ProfilePreview.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useCreateProfile } from "../../data/account.js";
import { useSignOut } from "../../data/session.js";

/** For a signed-in user without a profile: after an external sign-in, or a registration that was cut short. */
export default function ProfileSetupScreen() {
    const { t } = useTranslation();
    const profileCreation = useCreateProfile();
    const signOut = useSignOut();
    const form = useForm({ resolver: zodResolver(profileSetupSchema), defaultValues: NEW_PROFILE_DEFAULTS });

    const handleCreateProfile = form.handleSubmit((values) =>
        profileCreation.mutate(values, { onError: (error) => setRequestError(form, error) }),
    );

    return (
        <ScreenLayout
            scroll
            backdrop="profile"
            title={t("accounts.setup.title")}
            backLabel={t("app.signOut")}
            onBack={() => signOut.mutate()}
        >
            <ProfilePreview
                control={form.control}
                caption={t("accounts.setup.welcome", { amount: INITIAL_STAR_COINS })}
            />
            <NewProfileSection
                control={form.control}
                submitLabel={t("accounts.setup.submit")}
                pending={profileCreation.isPending || profileCreation.isSuccess}
                onSubmit={handleCreateProfile}
            />
        </ScreenLayout>
    );
}
