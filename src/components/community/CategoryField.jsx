import { getAllowedPostCategories } from "@spinward/domain";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSession } from "../../context/session.js";
import { translateError } from "../../locales/translateError.js";
import AppText from "../common/AppText.jsx";
import ChipRow from "../common/ChipRow.jsx";
import FieldError from "../common/FieldError.jsx";
import FilterChip from "../common/FilterChip.jsx";
import { CATEGORY_VISUALS } from "./categoryVisuals.js";

/** The categories in which the user can post, bound to the form field `category`. */
export default function CategoryField({ control, disabled }) {
    const { t } = useTranslation();
    const { account } = useSession();
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: "category" });
    const label = t("community.composer.category");

    return (
        <View role="radiogroup" aria-label={label}>
            <AppText variant="label">{label}</AppText>
            <ChipRow wrap>
                {getAllowedPostCategories(account.roles).map((category) => (
                    <FilterChip
                        key={category}
                        icon={CATEGORY_VISUALS[category].icon}
                        label={t(`community.categories.${category}`)}
                        selected={category === value}
                        disabled={disabled}
                        onPress={() => onChange(category)}
                    />
                ))}
            </ChipRow>
            <FieldError message={error && translateError(error)} />
        </View>
    );
}
