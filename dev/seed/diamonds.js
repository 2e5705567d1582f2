export async function seedDiamonds() {}
