/**
 * In a question, `{role}` is the name of a device of `scanFaultyHome`; `{role.room}`, `{role.noun}`
 * and `{role.typo}` are its room, its kind and a misspelling. ` | ` separates the turns of a
 * conversation, of which the last is evaluated.
 */
export interface QuestionSet {
  /** A question, then the keys of `REQUIRED_FACTS` that its context must hold. */
  onTopic: [question: string, ...requiredFacts: string[]][];
  offTopic: string[];
}
