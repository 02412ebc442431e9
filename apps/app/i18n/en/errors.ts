import { API_ERRORS, type ApiErrorCode } from '@flashcard-quiz/core/api/api-error';

const apiErrors = Object.fromEntries(
  Object.entries(API_ERRORS).map(([code, [, message]]) => [code, message]),
) as Record<ApiErrorCode, string>;

export const errors = {
  ...apiErrors,
  storage: {
    insecure:
      'This browser cannot save your work at an http:// address. Open the https:// address.',
    blocked:
      'This browser is not letting the site save your work. Leave private mode or allow site data, then try again.',
    full: 'This device is out of storage, so that was not saved. Free some space and try again.',
    busy: 'Another tab is holding your decks. Close it and try again.',
  },
  unexpected: 'Something went wrong, and that was not saved. Try again.',
};

/** Keyed by the messages of the schemas in core. */
export const fieldErrors = {
  shortTopic: 'Type a topic of at least 3 characters.',
  cardCount: 'Choose from 5 to 50 cards.',
  pageRange: 'Choose pages that the file has, the lower number first.',
  noFile: 'Choose a file first.',
  required: 'Fill this in.',
  tooLong: 'Too long: {{length}} of {{limit}} characters.',
  usernameShort: 'Use at least 3 characters.',
  usernameCharacters: 'Use letters, numbers and . _ - @ only, with no spaces.',
  passwordShort: 'Use at least 8 characters.',
  usernameTaken: apiErrors.username_taken,
  badCharacter: 'This has a character that cannot be saved.',
};
