import { type ReactNode, useState } from 'react';

import { normalizeText } from '@/lib/util/text';
import { AppText } from '@/src/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/src/components/ui/ListRow';
import { SearchField } from '@/src/components/ui/SearchField';

const MAX_ROW_COUNT = 8;

interface SearchableRowsProps {
  searchLabel: string;
  rows: readonly (ListRowProps & { id: string })[];
}

/** A list of any length for a sheet: it mounts the first rows, and a search reaches the rest. */
export function SearchableRows({ searchLabel, rows }: SearchableRowsProps): ReactNode {
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query);
  const matchingRows = rows.filter(({ title, detail }) =>
    normalizeText(`${title} ${detail ?? ''}`).includes(normalizedQuery),
  );
  const hiddenCount = matchingRows.length - MAX_ROW_COUNT;
  return (
    <>
      {rows.length > MAX_ROW_COUNT && (
        <SearchField label={searchLabel} query={query} onChange={setQuery} />
      )}
      {matchingRows.slice(0, MAX_ROW_COUNT).map(({ id, ...rowProps }) => (
        <ListRow key={id} {...rowProps} />
      ))}
      {hiddenCount > 0 && <AppText variant="detail">Search to find {hiddenCount} more.</AppText>}
      {matchingRows.length === 0 && (
        <AppText variant="detail">Nothing matches that search.</AppText>
      )}
    </>
  );
}
