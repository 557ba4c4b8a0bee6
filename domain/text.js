// Letters whose accent is part of the letter, so Unicode has no decomposition for them.
const PLAIN_LETTERS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ', '’': "'" };

/** Text as it is compared in a search: without letter case, accents or extra spaces. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ßøłđæœıς’]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
