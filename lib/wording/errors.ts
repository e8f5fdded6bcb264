import { SourceError } from '@/lib/model/source-issue';
import { StorageError, type StorageErrorCode } from '@/lib/storage/storage-error';

import { describeSourceIssue } from './sources';

const STORAGE_ERROR_TEXTS: Record<StorageErrorCode, string> = {
  unreadable: 'Some saved data could not be read. It has been left untouched.',
  newer_version:
    'The saved data is from a newer version of Hopsight. Update the app to open it; it has been left untouched.',
  write_failed:
    'Could not save, probably because storage is full. Free some space and try again. Nothing already saved was lost.',
};

export function describeError(error: unknown): string {
  if (error instanceof SourceError) return describeSourceIssue(error.issue);
  if (error instanceof StorageError) return STORAGE_ERROR_TEXTS[error.code];
  return 'Something went wrong. Please try again.';
}
