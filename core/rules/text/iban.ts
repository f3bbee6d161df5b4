/** Two letters and two digits start an IBAN, and no other kind of account number. */
export const looksLikeIban = (number: string): boolean => /^[A-Z]{2}\d{2}/.test(number);

const SHORTEST_IBAN = 15;

/** ISO 13616: with its first four characters moved to the end, and A to Z read as 10 to 35, it leaves 1 when divided by 97. */
export function isSoundIban(iban: string): boolean {
  const digits = [...(iban.slice(4) + iban.slice(0, 4))].map(character => parseInt(character, 36)).join('');
  return iban.length >= SHORTEST_IBAN && BigInt(digits) % 97n === 1n;
}
