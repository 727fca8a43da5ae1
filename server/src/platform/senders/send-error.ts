/** A message that did not go. It keeps only the service's error code, since its text names the recipient. */
export class SendError extends Error {
  readonly code: string;
  /** The recipient is at fault, so trying again will not help. */
  readonly undeliverable: boolean;

  constructor(code: string, undeliverable = false) {
    super(`The sender failed with ${code}`);
    this.code = code;
    this.undeliverable = undeliverable;
  }
}
