import { readFileSync } from 'node:fs';

import ts from 'typescript';

import { listUnique } from '@/lib/util/collections';

export const readSource = (path) => readFileSync(path, 'utf8');

/** The distinct values of the pattern's first group, sorted. */
export function listMatches(source, pattern) {
  return listUnique([...source.matchAll(pattern)].map((match) => match[1])).sort();
}

export function listInterfaceMembers(path, ...interfaceNames) {
  return ts
    .createSourceFile(path, readSource(path), ts.ScriptTarget.Latest)
    .statements.filter(
      (node) => ts.isInterfaceDeclaration(node) && interfaceNames.includes(node.name.text),
    )
    .flatMap((node) => [...node.members]);
}

export function listFieldNames(path, ...interfaceNames) {
  const members = listInterfaceMembers(path, ...interfaceNames);
  return listUnique(members.map((member) => member.name.text)).sort();
}
