import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns the AsyncStorage key of a user's item. Sign-out removes every item stored under such a key. */
export function getUserStorageKey(userId, itemName) {
    return `spinward:user:${userId}:${itemName}`;
}

export async function clearUserStorage(userId) {
    const keyPrefix = getUserStorageKey(userId, "");
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
