export const plans = {
  usesLeft: {
    generate: 'AI uses left: {{left}}/{{limit}}',
    tutor: 'Tutor: {{left}}/{{limit}}',
    short: '{{left}}/{{limit}} left',
  },
  title: 'Get unlimited AI',
  usedUp: {
    generate: "You've used today's {{limit}} free AI decks.",
    tutor: "You've used today's {{limit}} free tutor messages.",
    both: "You've used all of today's free AI.",
  },
  leftToday:
    'Left today: {{generate}} of {{limit}} AI decks, {{tutor}} of {{limit}} tutor messages.',
  comesBack: 'You get new ones at {{at, datetime(timeStyle: short)}}.',
  period: 'for {{days}} days',
  unlimitedDecks: 'AI decks with no daily limit',
  unlimitedTutor: 'Tutor messages with no daily limit',
  noRenewal: 'Prepaid, so it never renews by itself',
  staysFree:
    'Always free, with no ads: your decks, flashcards, quizzes, Quick cards, sync, and {{limit}} AI decks and {{limit}} tutor messages a day.',
  trial: 'This is a trial server, so subscribing takes no payment and no code.',
  code: 'Prepaid code',
  codeSeller: 'Get a code from {{seller}}.',
  codeAnySeller: 'Get a code from whoever runs this app for you.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  nothingToRestore: 'This account has no subscription to restore.',
  offline: "You're offline. Connect to subscribe.",
  needsAccount: 'AI decks and the tutor need an account, which is free.',
  signIn: 'Sign in or create an account',
  yourPlan: 'Your plan',
  subscribed: 'You have unlimited AI',
  until:
    'Make decks and ask the tutor as often as you like until {{at, datetime(dateStyle: long)}}.',
  addTime: 'Add time with a code',
  free: 'Free plan',
  unlimitedUntil: 'Unlimited AI until {{at, datetime(dateStyle: medium)}}',
};
