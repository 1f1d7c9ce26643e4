export function useUnsentEndCount(): number {
  return 0;
}
