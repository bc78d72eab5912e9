import {hasErrorCode} from '@utils/CodedError';

const PACK_ERROR_CODES = [
  'damaged_file',
  'download_failed',
  'insufficient_space',
  'invalid_manifest',
  'server_error',
  'unsupported_format',
  'write_failed',
] as const;

export type PackErrorCode = (typeof PACK_ERROR_CODES)[number];

/** An error with no pack code comes from the file system or the storage. */
export function getPackErrorCode(error: unknown): PackErrorCode {
  return PACK_ERROR_CODES.find(code => hasErrorCode(error, code)) ?? 'write_failed';
}
