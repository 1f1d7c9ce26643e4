export function OpenLobbies(_props: {locationId: string}) {
  return null;
}
