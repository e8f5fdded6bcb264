export type StorageErrorCode = 'unreadable' | 'newer_version' | 'write_failed';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    key: string,
    cause?: unknown,
  ) {
    super(`Storage failed with code=${code} for key=${key}`, { cause });
    this.name = 'StorageError';
  }
}
