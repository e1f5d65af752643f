export const PRODUCT_NAME = "Tenvotes";

export const LANGUAGES = ["en", "ru"] as const;
export type Language = (typeof LANGUAGES)[number];
