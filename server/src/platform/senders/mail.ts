import { SECOND } from "@orbit/contract/time";
import { createTransport } from "nodemailer";
import type { Settings } from "../settings.ts";
import { SendError } from "./send-error.ts";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

const TIMEOUT_MS = 10 * SECOND;

/** SMTP's replies for a mailbox that does not exist or is misspelt. */
const NO_MAILBOX = new Set([550, 551, 553]);

export async function sendMail({ SMTP_URL, SMTP_FROM }: Settings, mail: Mail): Promise<void> {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      ...mail,
      from: SMTP_FROM,
      headers: { "Auto-Submitted": "auto-generated" },
    });
  } catch (error) {
    const { code, command, responseCode = 0 } = error as SmtpError;
    const undeliverable = command === "RCPT TO" && NO_MAILBOX.has(responseCode);
    throw new SendError(`${code} ${responseCode}`, undeliverable);
  }
}
