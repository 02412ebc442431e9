/** Lengths count UTF-16 units, as text fields do. */
export const LIMITS = {
  folderName: 60,
  deckTitle: 120,
  deckTopic: 60,
  cardSide: 1000,
  sourceQuote: 600,
  displayName: 60,
  aiTopic: { min: 3, max: 200 },
  aiNotes: 20_000,
  aiCards: { min: 5, max: 50, default: 20, fewestUseful: 3 },
  uploadBytes: 20 * 1024 * 1024,
  uploadKeptDays: 7,
  tutorMessage: 2000,
  tutorReply: 8000,
  freeUsesPerDay: 3,
  quizLength: { min: 5, max: 30 },
  trashDays: 30,
} as const;
