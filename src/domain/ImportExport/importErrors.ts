import {CodedError} from '@utils/CodedError';

/** Applies to the file and, for a KMZ, also to its unzipped documents together. */
export const MAX_IMPORT_BYTES = 100_000_000;
/** Bookmarks and tracks together. */
export const MAX_IMPORT_ENTRY_COUNT = 50_000;

export type ImportErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'invalid_encoding'
  | 'malformed_archive'
  | 'malformed_xml'
  | 'missing_document'
  | 'too_many_entries'
  | 'unreadable_file'
  | 'unsupported_format'
  | 'unzipped_too_large';

export class ImportError extends CodedError<ImportErrorCode> {}
