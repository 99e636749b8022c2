/** Folds width, case and accents, and drops invisible characters: `ＣＡＦÉ` becomes `cafe`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
}

/** Reduces a typed username or code to lower-case letters and digits: `@Brave Koala42` becomes `bravekoala42`. */
export function toAlphanumericKey(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}
