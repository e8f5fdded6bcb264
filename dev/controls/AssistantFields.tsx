export function AssistantFields(): null {
  return null;
}
