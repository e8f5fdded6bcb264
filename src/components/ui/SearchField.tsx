import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      labelHidden
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && <IconButton icon="x" label="Clear search" onPress={() => onChange('')} />
      }
    />
  );
}
