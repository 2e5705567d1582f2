import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

/**
 * @typedef {object} PhotoLibrary
 * @property {() => Promise<boolean>} requestAccess Resolves to false when the user denies access.
 * @property {(maxCount: number) => Promise<string[]>} pickPhotos Resolves to local URIs, or to none on cancel.
 *   `maxCount` must be at least 1, because the system picker reads a limit of 0 as unlimited.
 */

/** @returns {PhotoLibrary} */
export function createPhotoLibrary() {
    return {
        async requestAccess() {
            return (await requestMediaLibraryPermissionsAsync()).granted;
        },
        async pickPhotos(maxCount) {
            const { canceled, assets } = await launchImageLibraryAsync({
                mediaTypes: ["images"],
                allowsMultipleSelection: maxCount > 1,
                selectionLimit: maxCount,
                orderedSelection: true,
            });
            return canceled ? [] : assets.map((asset) => asset.uri);
        },
    };
}
