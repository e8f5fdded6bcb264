import { type ReactNode, useState } from 'react';

import { Button } from '@/src/components/ui/Button';

const PAGE_ROW_COUNT = 12;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** Bounds the rows mounted in a sheet, whose scroll view cannot hold a virtualized list. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          weight="plain"
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
