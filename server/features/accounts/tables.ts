export interface AccountTables {
  accounts: { id: string; email: string; createdAt: string };
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: string };
  /** One pair of tokens. The pairs of one phone share a `signInId`. */
  tokens: {
    id: string;
    accountId: string;
    signInId: string;
    /** The pair that this one follows, until this one's first use shows that it arrived. */
    replacesId: string | null;
    accessHash: string;
    accessExpiresAt: string;
    refreshHash: string | null;
    expiresAt: string;
  };
  idempotencyKeys: { accountId: string; key: string; fingerprint: string; status: number; body: string; expiresAt: string };
  rateCounts: { id: string; count: number; expiresAt: string };
}
