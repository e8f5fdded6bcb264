import { stemmer } from 'stemmer';

import { type Topic, TOPICS } from '../topics';
import { FOREIGN_WORDS, UNRELATED_WORDS } from './foreign-words';
import { NEUTRAL_WORDS } from './neutral-words';
import {
  HOME_WORDS,
  KIND_SYNONYMS,
  MESH_WORDS,
  ROOM_SYNONYMS,
  TRANSPORT_SYNONYMS,
  VAGUE_SUBJECT_WORDS,
} from './subject-words';
import { TOPIC_WORDS } from './topic-words';

export type Meaning =
  | { type: 'topic'; topic: Topic; isSpecific: boolean }
  /** `key` is shared by synonyms. A `name_part` is a word of a name, room, maker or model. */
  | { type: 'kind' | 'room' | 'transport' | 'name_part'; key: string }
  | { type: 'name'; deviceIds: string[] }
  | { type: 'mesh' | 'vague_subject' | 'home' | 'neutral' | 'number' | 'foreign' | 'unknown' };

export interface Lexicon {
  meaningsByText: Map<string, Meaning>;
  meaningsByStem: Map<string, Meaning>;
  /** The word count of the longest entry that starts with each stem. */
  maxLengthsByFirstStem: Map<string, number>;
  /** Every word of every entry, the field's own words first. */
  words: Set<string>;
}

type WordList = [entries: string, meaning: Meaning];

function splitEntries(entries: string): string[] {
  return entries.split(/\s+/).filter(Boolean);
}

function listSynonyms(type: 'kind' | 'room' | 'transport', groups: string[]): WordList[] {
  return groups.map((entries) => [entries, { type, key: splitEntries(entries)[0] ?? '' }]);
}

/** Where two entries share a text or a stem, the earlier list wins. */
function listWordLists(): WordList[] {
  return [
    ...listSynonyms('kind', KIND_SYNONYMS),
    ...listSynonyms('room', ROOM_SYNONYMS),
    ...listSynonyms('transport', TRANSPORT_SYNONYMS),
    [MESH_WORDS, { type: 'mesh' }],
    [VAGUE_SUBJECT_WORDS, { type: 'vague_subject' }],
    [HOME_WORDS, { type: 'home' }],
    ...TOPICS.flatMap((topic): WordList[] => [
      [TOPIC_WORDS[topic].specific, { type: 'topic', topic, isSpecific: true }],
      [TOPIC_WORDS[topic].general, { type: 'topic', topic, isSpecific: false }],
    ]),
    [NEUTRAL_WORDS, { type: 'neutral' }],
    [FOREIGN_WORDS, { type: 'foreign' }],
    [UNRELATED_WORDS, { type: 'unknown' }],
  ];
}

function buildLexicon(): Lexicon {
  const meaningsByText = new Map<string, Meaning>();
  const meaningsByStem = new Map<string, Meaning>();
  const maxLengthsByFirstStem = new Map<string, number>();
  const words = new Set<string>();
  for (const [entries, meaning] of listWordLists()) {
    for (const entry of splitEntries(entries)) {
      const entryWords = entry.split('_');
      const stems = entryWords.map(stemmer);
      const [text, stem, firstStem] = [entryWords.join(' '), stems.join(' '), stems[0] ?? ''];
      if (!meaningsByText.has(text)) meaningsByText.set(text, meaning);
      if (!meaningsByStem.has(stem)) meaningsByStem.set(stem, meaning);
      const maxLength = Math.max(stems.length, maxLengthsByFirstStem.get(firstStem) ?? 0);
      maxLengthsByFirstStem.set(firstStem, maxLength);
      entryWords.forEach((word) => words.add(word));
    }
  }
  return { meaningsByText, meaningsByStem, maxLengthsByFirstStem, words };
}

let lexicon: Lexicon | undefined;

/** Built on first use, so that launch does not pay for stemming. */
export function getLexicon(): Lexicon {
  lexicon ??= buildLexicon();
  return lexicon;
}
