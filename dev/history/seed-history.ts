export async function seedHistory(_services: unknown): Promise<void> {}
