/** Splits "Rue de la Boverie 7 bus 3" before its house number. Undefined when it has none. */
export function splitAddressLine(line: string): {street: string; houseNumber: string} | undefined {
  const [, street, houseNumber] =
    /^(.*?[^\s,]),?\s+(\d+(?:[-/ ]?[a-z]{1,3}|[-/]\d+)?(?:,? (?:bus|bte|boîte) ?\w+)?)$/i.exec(
      line.trim(),
    ) ?? [];
  return street && houseNumber ? {street, houseNumber} : undefined;
}
