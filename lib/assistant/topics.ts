/** What a question can ask about. An earlier topic takes precedence over a later one. */
export const TOPICS = [
  'dependents',
  'battery',
  'changes',
  'stability',
  'offline',
  'strongest_signal',
  'signal',
  'fabrics',
  'certification',
  'route',
  'networks',
  'matching',
  'product',
  'rooms',
  'lowest_score',
  'highest_score',
  'problems',
  'scan',
  'health',
  'inventory',
] as const;

export type Topic = (typeof TOPICS)[number];
