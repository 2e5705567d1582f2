export async function seedBrackets() {}
