import { LIMITS } from '../limits';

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
  username_taken: [409, 'That username is taken. Try another.'],
  wrong_password: [401, 'That username and password do not match.'],
  wrong_recovery_code: [401, 'That username and recovery code do not match.'],
  sign_up_closed: [403, 'New accounts here are made with Google.'],
  google_refused: [401, "Google's answer could not be confirmed. Try again."],
  google_unreachable: [503, "The server couldn't reach Google. Try again in a moment."],
  shared_computer: [403, "That can't be done from a shared computer. Use your own device."],
  code_expired: [404, 'That code is wrong or has expired.'],

  // Files
  file_password: [
    422,
    'This file is password-protected. Save a copy without the password and try again.',
  ],
  file_old_ppt: [
    415,
    'This is an old PowerPoint (.ppt) file. Open it, save as PPTX and try again.',
  ],
  file_too_large: [
    413,
    `This file is larger than ${LIMITS.uploadBytes / 1024 / 1024} MB. Split or compress it and try again.`,
  ],
  file_no_text: [422, "Couldn't read text from this file"],
  file_unsupported: [415, 'This kind of file is not supported. Choose a PDF or PPTX file.'],
  file_damaged: [422, 'This file is damaged or incomplete. Download or save it again.'],
  file_too_complex: [422, 'This file is too long or complex to read. Split it into smaller files.'],
  file_expired: [404, 'This file is no longer on the server. Upload it again.'],
  pages_empty: [422, 'Those pages have no text. Choose other pages.'],

  // Generation
  model_loading: [503, 'The AI is still getting ready. Try again in a few minutes.'],
  model_unavailable: [503, "The AI isn't available right now. Try again later."],
  model_busy: [503, 'The AI is busy, try again.'],
  too_few_cards: [422, "The AI couldn't make enough good cards from this. Give it more to go on."],

  // AI and billing
  quota: [402, "You've used today's free AI uses."],
  too_many_at_once: [429, 'Your earlier AI requests are still running. Wait for one to finish.'],
  tutor_busy: [503, 'The tutor is busy, try again'],
  tutor_cut_off: [0, 'The reply was cut off. Try again: a question is never counted twice.'],
  tutor_unavailable: [503, 'The tutor is not available right now. Try again later.'],
  prepaid_code_needed: [402, 'Enter a prepaid code to subscribe.'],
  prepaid_code_unknown: [404, 'That code is not right. Check it for typing mistakes.'],
  prepaid_code_used: [409, 'That code has already been used.'],
  prepaid_code_expired: [410, 'That code has expired. Ask its seller for a new one.'],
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
