export interface AccountTables {
  users: {
    id: string;
    /** Lower case. Null for an account made with Google. */
    username: string | null;
    passwordHash: string | null;
    recoveryCodeHash: string | null;
    googleSubject: string | null;
    displayName: string;
    timeZone: string;
    createdAt: number;
    /** Set from the request to delete until the job that erases the account has run. */
    deletedAt: number | null;
  };
  /** One session on one device. */
  signIns: {
    id: string;
    userId: string;
    deviceName: string;
    sharedComputer: boolean;
    createdAt: number;
    lastSeenAt: number;
    expiresAt: number;
  };
  signInCodes: {
    code: string;
    secretHash: string;
    deviceName: string;
    addressHash: string;
    sharedComputer: boolean;
    expiresAt: number;
    /** Who approved it. */
    userId: string | null;
  };
  /** In the shape that rate-limiter-flexible expects. */
  rateLimits: {
    key: string;
    points: number;
    expire: number | null;
  };
}
