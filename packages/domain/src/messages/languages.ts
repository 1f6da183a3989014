export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `tags`, such as `es-MX`. */
export function findSupportedLanguage(tags: readonly string[]): Language | undefined {
  const primarySubtags = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return primarySubtags.find((subtag): subtag is Language =>
    LANGUAGES.some((language) => language === subtag),
  );
}
