export interface CodeMessage {
  email: string;
  code: string;
  /** A tag such as `hi` or `gu-IN`. */
  language?: string;
}

/** Carries a sign-in code to its owner, and rejects if it could not be handed on. */
export interface CodeDelivery {
  send: (message: CodeMessage) => Promise<void>;
}
