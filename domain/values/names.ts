const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition leaves unchanged. iOS types `’` for an apostrophe. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  '’': "'",
};
const ASCII_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Splits comma-separated names, such as flavours or the countries of a blend. */
export function splitNames(text: string): string[] {
  return text.split(',').map(collapseWhitespace).filter(Boolean);
}

/** Names with equal keys are the same name. Accents are significant, as on the server. */
export function buildNameKey(name: string): string {
  // JavaScript has no case folding. Uppercasing first maps ß to ss, as folding does.
  return collapseWhitespace(name.normalize('NFKC')).toUpperCase().toLowerCase();
}

/** Lowercases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(ASCII_EQUIVALENT_PATTERN, character => ASCII_EQUIVALENTS[character] ?? character);
}
