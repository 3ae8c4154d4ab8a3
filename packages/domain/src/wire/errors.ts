import { z } from 'zod';

/** Every way in which the server says no, with the HTTP status that carries it. */
export const errorStatus = {
  bad_request: 400,
  code_not_valid: 400,
  invite_not_valid: 400,
  unauthenticated: 401,
  not_allowed: 403,
  not_member: 403,
  member_removed: 403,
  not_found: 404,
  already_in_workspace: 409,
  rewound: 409,
  bill_outdated: 409,
  workspace_deleted: 410,
  too_large: 413,
  update_required: 426,
  rate_limited: 429,
  server_fault: 500,
  unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof errorStatus;

/** `unreachable` and `timeout` are the device's own findings: no word came from our server. */
export type ErrorCode = ServerErrorCode | 'unreachable' | 'timeout';

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(errorStatus) as ServerErrorCode[]),
  message: z.string(),
});

export class ServiceError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function errorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ServiceError ? error.code : undefined;
}
