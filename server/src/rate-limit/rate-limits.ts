export type SubjectKind = 'userId' | 'ipAddress' | 'email';

interface RateLimit {
  windowMinutes: number;
  maxHits: Partial<Record<SubjectKind, number>>;
}

/** The limits per IP address leave room for a household or an office behind one address. */
export const RATE_LIMITS = {
  createAccount: { windowMinutes: 60, maxHits: { ipAddress: 100 } },
  failJoin: { windowMinutes: 15, maxHits: { userId: 10, ipAddress: 60 } },
  sendMail: { windowMinutes: 60, maxHits: { userId: 10, ipAddress: 60, email: 10 } },
  confirmEmail: { windowMinutes: 15, maxHits: { userId: 20, ipAddress: 100 } },
} satisfies Record<string, RateLimit>;

export type LimitedAction = keyof typeof RATE_LIMITS;

export type Subjects<Action extends LimitedAction> = Record<
  keyof (typeof RATE_LIMITS)[Action]['maxHits'],
  string
>;
