/** An expected failure. Screens translate `code`; `message` is for developers. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: {cause?: unknown}) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof CodedError && error.code === code;
}
