export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Items whose key is null are left out. */
export function groupBy<Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    if (key !== null) appendToGroup(groups, key, item);
  });
  return groups;
}

export function indexBy<Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  const index = new Map<Key, Item>();
  items.forEach((item) => index.set(getKey(item), item));
  return index;
}

export function listUnique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** The first non-null value that `getValue` gives. */
export function findFirstValue<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value | null | undefined,
): Value | null {
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index] as Item);
    if (value !== null && value !== undefined) return value;
  }
  return null;
}

/** Orders by code unit, so the result does not depend on the locale. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}
