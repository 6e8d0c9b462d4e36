const MIN_CONTAINED_LENGTH = 2;
const MIN_ACRONYM_LENGTH = 3;

export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/^the |[^\p{L}\d]/gu, '');
}

/** `niws` for `National Institute of Watershed Studies` */
export function getAcronym(name: string): string | undefined {
  const initials = name.match(/(?<!\S)(?!(?:of|for|and|the)\b)[a-z]/gi) ?? [];
  return initials.length >= MIN_ACRONYM_LENGTH ? initials.join('').toLowerCase() : undefined;
}

/** A short name and a longer form of it are the same name: `Bosch`, `Robert Bosch GmbH`. */
export function areSameName(firstName: string, secondName: string): boolean {
  const [shortName, longName] = [firstName, secondName]
    .map(normalizeName)
    .sort((first, second) => first.length - second.length);
  return (
    (shortName.length >= MIN_CONTAINED_LENGTH && longName.includes(shortName)) ||
    [firstName, secondName].map(getAcronym).includes(shortName)
  );
}
