const MIN_CONTAINED_LENGTH = 2;

export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/^the |[^\p{L}\d]/gu, '');
}

/** A short name and a longer form of it are the same name: `Bosch`, `Robert Bosch GmbH`. */
export function areSameName(firstName: string, secondName: string): boolean {
  const [shortName, longName] = [firstName, secondName]
    .map(normalizeName)
    .sort((first, second) => first.length - second.length);
  return shortName.length >= MIN_CONTAINED_LENGTH && longName.includes(shortName);
}
