export async function seedChallenges() {}
