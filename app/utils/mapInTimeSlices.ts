const TIME_SLICE_MS = 20;

/** Like `Array.map`, but yields to the event loop after each time slice, so taps are answered. */
export async function mapInTimeSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const deadline = Date.now() + TIME_SLICE_MS;
    do {
      results.push(mapItem(items[results.length], results.length));
    } while (results.length < items.length && Date.now() < deadline);
  }
  return results;
}
