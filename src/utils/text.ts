/** Lower-cases `text` and removes its diacritics, for accent-insensitive comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Joins the non-empty parts of a subtitle: "Street · Rosario". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
