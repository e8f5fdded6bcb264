import { type ReactNode, useState } from 'react';

import { Button } from './Button';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 20;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item, index: number) => ReactNode;
}

/** The first few rows of a list inside a card or sheet, with more on request. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          weight="plain"
          label={`Show more (${items.length - rowCount})`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
