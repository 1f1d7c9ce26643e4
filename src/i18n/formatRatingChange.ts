/** "+16", "−16" or "±0". */
export function formatRatingChange(change: number): string {
  if (change === 0) {
    return '±0';
  }
  return `${change > 0 ? '+' : '−'}${Math.abs(change)}`;
}
