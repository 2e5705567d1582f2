/** Taiwan. Every function runs beside the database. */
export const REGION = "asia-east1";
