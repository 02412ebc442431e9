export const accounts = {
  headline: 'Study anywhere, even with no signal',
  pitch: 'Flashcards, quizzes and AI decks from your own notes. Free, with no ads.',
  sampleHint: 'Tap to flip',
  sampleFront: 'Which organ makes insulin?',
  sampleBack: 'The pancreas',

  createAccount: 'Create an account',
  create: 'Create account',
  createIntro: 'It keeps your decks safe and on all your devices. No email needed.',
  signIn: 'Sign in',
  otherSignIn: 'Sign in with a password or code',
  signedOut:
    'This device was signed out. Your work here is kept, and syncs when you sign in again.',
  signInAgain: 'Sign in again',
  asGuest: 'Continue without an account',
  privacy: 'Privacy notice',

  username: 'Username',
  password: 'Password',
  newPassword: 'New password',
  currentPassword: 'Current password',
  passwordHint: 'At least 8 characters. A few words work well.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  sharedComputer: 'This is a shared computer',
  sharedComputerDetail: 'Nothing stays in this browser after you sign out or close it.',

  forgotPassword: 'Forgot password',
  recoverIntro: 'Enter the recovery code that you saved when you made your account.',
  recover: 'Set new password',
  recoveryCode: 'Recovery code',
  saveCode: 'Save your recovery code',
  saveCodeIntro:
    'If you forget your password, this code is the only way back in. It is shown only once, so write it down or take a screenshot.',
  copy: 'Copy',
  copied: 'Copied',
  couldNotCopy: "Couldn't copy that.",
  savedCode: "I've saved it",

  withCode: 'Sign in with a code',
  codeIntro: 'No password to type here. On a phone where you are signed in:',
  codeSteps: '1. Open Profile.\n2. Choose “Sign in on another device”.\n3. Enter this code.',
  code: 'Code',
  codeWaiting: 'Waiting for your phone. The code works for 5 minutes.',
  codeExpired: 'That code has expired.',
  newCode: 'Get a new code',

  googleFailed: "Google sign-in didn't work.",
  googleInChatApp:
    'Google does not allow signing in inside this app. Tap ⋯ at the top or bottom of the screen, then “Open in browser”.',
  copyLink: 'Copy the link',

  guestWork_one: 'Add your deck to this account?',
  guestWork_other: 'Add your {{count}} decks to this account?',
  guestWorkDetail:
    'This device has work that was made without an account. If it is yours, add it to have it on all your devices, study history included.',
  addGuestWork: 'Add to my account',
  notNow: 'Not now',
};

export const profile = {
  guestTitle: 'Keep your decks safe',
  guestMessage:
    'Your work is only on this device. With a free account it is backed up, follows you to any computer, and you can use the AI.',

  name: 'Name',
  editName: 'Change name',
  viaGoogle: 'Signed in with Google',
  onSharedComputer: 'This is a shared computer. Sign out when you finish.',
  streak: 'Streak',
  streakRecord: 'Streak record',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  guestWork_one: 'A deck on this device was made without an account.',
  guestWork_other: '{{count}} decks on this device were made without an account.',
  guestWorkAdded: 'Added to your account',

  devices: 'Devices',
  thisDevice: 'This device',
  devicesOffline: 'Connect to see where you are signed in.',
  sharedDevice: 'Shared computer',
  lastUsed: 'Last used {{when}}',
  signOutDevice: 'Sign out {{name}}',
  deviceSignedOut: '{{name}} was signed out',
  approve: 'Sign in on another device',
  approveDetail: 'With a code, and no password',
  approveIntro:
    'On the other device, choose “Sign in”, then “Sign in with a code”. Enter the code that it shows.',
  approveQuestion: 'Let this device into your account?',
  sameNetwork: 'On the same network as you',
  otherNetwork: 'On a different network from you',
  staysSignedIn: 'Stays signed in',
  approveWarning:
    'Approve only a screen that is in front of you. If someone sent you this code, they are trying to take your account.',
  approveConfirm: 'Approve',
  approved: 'Approved. The other device is signing in.',

  account: 'Account',
  changePassword: 'Change password',
  changePasswordDetail: 'Your other devices will be signed out.',
  passwordChanged: 'Password changed',
  wrongPassword: 'That is not your current password.',
  renewCode: 'New recovery code',
  renewCodeDetail: 'Your old code will stop working.',
  renewCodeConfirm: 'Make a new code',

  yourData: 'Your data',
  download: 'Download my data',
  downloadDetail: 'Everything the server keeps, as one JSON file',
  downloading: 'Preparing your file…',
  aboutDeletion: 'What deleting removes',

  signOut: 'Sign out',
  unsent_one: '1 change has not been sent',
  unsent_other: '{{count}} changes have not been sent',
  unsentKept:
    'Unsent work stays on this device and is sent when you sign in here again. Until then, your other devices will not have it.',
  unsentLost:
    'Nothing is kept on a shared computer, so unsent work will be lost. Stay, and try again when the connection is back.',
  signOutAnyway: 'Sign out anyway',
  signedOutOffline:
    "Signed out here, but the server couldn't be told. Remove this device in Profile on another one.",

  deleteAccount: 'Delete account',
  deleteWarning:
    'This erases your decks, study history, chats and files, and signs out every device. It cannot be undone.',
  typeToConfirm: 'Type {{word}} to confirm',
  deleteConfirm: 'Delete my account',
  deleted: 'Your account was deleted',
};
