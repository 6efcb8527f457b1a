export interface DefinitionMatch<Definition> {
  /** For each id in the file, the id that the diary has or will have. */
  storedIds: Map<string, string>;
  additions: Definition[];
}

interface MatchRules<Definition> {
  /** The kind of an item or the type of a field. Definitions match only within one group. */
  getGroup: (definition: Definition) => string;
  getNameKey: (definition: Definition) => string;
  createUuid: () => string;
}

/** Matches the file's list items or custom fields to stored ones: by id, then by name. */
export function matchDefinitions<Definition extends { id: string }>(
  fileDefinitions: Definition[],
  storedDefinitions: Definition[],
  { getGroup, getNameKey, createUuid }: MatchRules<Definition>,
): DefinitionMatch<Definition> {
  const getKey = (definition: Definition): string =>
    `${getGroup(definition)}:${getNameKey(definition)}`;
  const groupsById = new Map(storedDefinitions.map((stored) => [stored.id, getGroup(stored)]));
  const idsByKey = new Map(storedDefinitions.map((stored) => [getKey(stored), stored.id]));
  const storedIds = new Map<string, string>();
  const additions: Definition[] = [];

  for (const definition of fileDefinitions) {
    const hasStoredId = groupsById.get(definition.id) === getGroup(definition);
    let id = hasStoredId ? definition.id : idsByKey.get(getKey(definition));
    if (id === undefined) {
      id = groupsById.has(definition.id) ? createUuid() : definition.id;
      idsByKey.set(getKey(definition), id);
      additions.push({ ...definition, id });
    }
    storedIds.set(definition.id, id);
  }
  return { storedIds, additions };
}
