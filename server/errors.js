/** A refusal that the caller is meant to read. It is sent as `{ error: { code, message } }`. */
export class ApiError extends Error {
  constructor(status, code, message, { headers = {} } = {}) {
    super(message);
    this.statusCode = status;
    this.code = code;
    this.headers = headers;
  }
}

/** A fault that the operator can mend. The command line prints its message on one line, with no stack. */
export class OperatorError extends Error {}

export function tooManyRequests(waitMs) {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
  return new ApiError(429, 'tooManyRequests', `Too many tries. Try again in ${wait}.`, {
    headers: { 'retry-after': seconds },
  });
}
