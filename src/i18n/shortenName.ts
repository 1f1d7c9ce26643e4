function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The first name of `name`, or all of it when another of `names`, which includes it, has that first name. */
export function shortenName(name: string, names: (string | null)[]): string {
  const firstName = getFirstName(name);
  const matches = names.filter(other => other !== null && getFirstName(other) === firstName);
  return matches.length > 1 ? name : firstName;
}
