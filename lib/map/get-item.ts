/** For parallel arrays, where a missing element is a programming error. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index=${index} is outside length=${items.length}`);
  return item;
}
