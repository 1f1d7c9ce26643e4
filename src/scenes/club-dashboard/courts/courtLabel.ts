/** "Baan 5" becomes "5", which each player reads in their own language and which cannot exist twice. */
export function normalizeCourtLabel(label: string): string {
  return /^(?:court|baan|piste|terrain|terrein)?\s*0*(\d+)$/i.exec(label)?.[1] ?? label;
}

/** The number after the highest in use. Archived courts count, so that they can be restored. */
export function suggestCourtLabel(courts: {label: string}[]): string {
  const numbers = courts.filter(({label}) => /^\d+$/.test(label)).map(({label}) => Number(label));
  return String(Math.max(courts.length, ...numbers) + 1);
}
