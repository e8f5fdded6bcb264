import { listNamedIds, type Term } from '../language/terms';
import type { Topic } from '../topics';
import { isSameFigure, listFigures } from './figures';

export interface ParsedFact {
  terms: Term[];
  deviceIds: string[];
}

/** The terms ahead of the first device name. They speak of the home, not of a device. */
function getLeadingTerms(terms: readonly Term[]): readonly Term[] {
  const nameIndex = terms.findIndex((term) => term.type === 'name');
  return nameIndex < 0 ? terms : terms.slice(0, nameIndex);
}

/** Nearly any sentence can mention the scan or a total, so those topics tell nothing. */
function listTopics(terms: readonly Term[]): Topic[] {
  return terms.flatMap((term) =>
    term.type === 'topic' && term.topic !== 'scan' && term.topic !== 'inventory' ? term.topic : [],
  );
}

function areFiguresKnown(terms: readonly Term[], knownFigures: readonly string[]): boolean {
  return listFigures(terms).every((figure) =>
    knownFigures.some((knownFigure) => isSameFigure(figure, knownFigure)),
  );
}

/**
 * A figure must come from a fact about a device of its sentence, or of the last sentence that named
 * one. A sentence's opening may also use the opening of any fact that shares its topic.
 */
export function hasUnknownFigure(
  sentences: readonly Term[][],
  facts: readonly ParsedFact[],
  initialSubjectIds: readonly string[],
): boolean {
  const factOpenings = facts
    .map((fact) => getLeadingTerms(fact.terms))
    .map((opening) => ({ topics: listTopics(opening), figures: listFigures(opening) }));
  let subjectIds = initialSubjectIds;
  return sentences.some((sentence) => {
    const opening = getLeadingTerms(sentence);
    if (opening.length < sentence.length) subjectIds = listNamedIds(sentence);
    const topics = listTopics(opening);
    const deviceFigures = facts
      .filter((fact) => fact.deviceIds.some((id) => subjectIds.includes(id)))
      .flatMap((fact) => listFigures(fact.terms));
    const homeFigures = factOpenings
      .filter((fact) => topics.length === 0 || fact.topics.some((topic) => topics.includes(topic)))
      .flatMap((fact) => fact.figures);
    return (
      !areFiguresKnown(opening, [...deviceFigures, ...homeFigures]) ||
      !areFiguresKnown(sentence.slice(opening.length), deviceFigures)
    );
  });
}
