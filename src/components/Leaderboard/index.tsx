export function Leaderboard(_props: {locationId: string}) {
  return null;
}
