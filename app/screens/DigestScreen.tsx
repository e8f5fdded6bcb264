export function DigestScreen(): null {
  return null;
}
