/** Each code's HTTP status and its English wording. */
export const API_ERRORS = {
  // Raised on the device when no answer arrives.
  unreachable: [0, "Couldn't reach the server. Check your connection and try again."],

  invalid_input: [400, 'Something in the request is not valid.'],
  signed_out: [401, 'Sign in to continue.'],
  forbidden: [403, 'That is not allowed.'],
  not_found: [404, 'That no longer exists.'],
  too_large: [413, 'That is too large to send.'],
  rate_limited: [429, 'Too many tries. Wait a few minutes and try again.'],
  server_error: [500, 'Something went wrong on the server. Try again in a moment.'],

  // Accounts

  // Files

  // AI and billing
  quota: [402, "You've used today's free AI uses."],
} as const satisfies Record<string, readonly [number, string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

/** Travels as `{error: code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = API_ERRORS[code][1],
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get status(): number {
    return API_ERRORS[this.code][0];
  }
}
