/** A numeric `label` follows `courtNoun`, as in "Court 2". Any other label is the whole name. */
export function formatCourtName(label: string, courtNoun: string, separator = ' '): string {
  return /^\d+$/.test(label) ? `${courtNoun}${separator}${label}` : label;
}
