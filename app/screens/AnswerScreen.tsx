export function AnswerScreen(): null {
  return null;
}
