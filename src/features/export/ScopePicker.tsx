import { type ReactNode, useState } from 'react';

import { ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { Sheet } from '@/src/components/ui/Sheet';
import { colors } from '@/src/design-system/colors';

import { SearchableRows } from './SearchableRows';
import type { ScopeSelection } from './use-export-scope';

export function ScopePicker({ selection }: { selection: ScopeSelection }): ReactNode {
  const { scopes, selectedId, selectScope } = selection;
  const [isOpen, setIsOpen] = useState(false);
  const selectedScope = scopes.find(({ id }) => id === selectedId);
  const hasAlternative = scopes.some(({ id }) => id !== selectedId);
  const rows = scopes.map(({ id, title, detail }) => ({
    id,
    title,
    detail,
    trailing: id === selectedId && <Pill label="Selected" color={colors.accent} />,
    onPress: () => {
      selectScope(id);
      setIsOpen(false);
    },
  }));
  return (
    <>
      <ListRow
        icon="clock"
        title={selectedScope?.title ?? 'Snapshot'}
        detail={selectedScope?.detail}
        onPress={hasAlternative ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title="Scan to export" onClose={() => setIsOpen(false)}>
          <SearchableRows searchLabel="Search snapshots" rows={rows} />
        </Sheet>
      )}
    </>
  );
}
