export async function seedTournaments() {}
