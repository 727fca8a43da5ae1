import { isSupportedCountry } from "libphonenumber-js/max";
import proxyAddr from "proxy-addr";
import type { Context } from "#platform/context";
import { oneOf } from "#platform/database/sql";
import { OperatorError } from "#platform/operator-error";
import type { Settings } from "#platform/settings";
import { codeChannels, smsCountries } from "./channels.ts";

function faultIn(settings: Settings): string | undefined {
  const countries = smsCountries(settings);
  const unknown = countries.find((country) => !isSupportedCountry(country));
  if (unknown) return `ORBIT_SMS_COUNTRIES: ${unknown} is not a country code such as US or GB.`;
  if (settings.TWILIO_FROM && countries.length === 0)
    return "Set ORBIT_SMS_COUNTRIES to the countries that texts may go to, such as US,CA.";
  if (settings.ORBIT_EMAIL_DOMAINS.length > 0 && codeChannels(settings).email === "off")
    return "ORBIT_EMAIL_DOMAINS needs SMTP_URL, or nobody could prove an email.";
  try {
    proxyAddr.compile(settings.ORBIT_TRUSTED_PROXIES);
  } catch (error) {
    return `ORBIT_TRUSTED_PROXIES: ${(error as Error).message}`;
  }
}

/** The accounts that could get no code and have no password, counted by their number's country. */
async function lockedOut({
  db,
  settings,
}: Context): Promise<{ country: string | null; count: number }[]> {
  const channels = codeChannels(settings);
  if (channels.phone === "printed") return [];
  const textable = channels.phone === "sent" ? smsCountries(settings) : [];
  return db
    .selectFrom("users")
    .leftJoin("identities as phone", (join) =>
      join.onRef("phone.userId", "=", "users.id").on("phone.kind", "=", "phone"),
    )
    .leftJoin("identities as mail", (join) =>
      join.onRef("mail.userId", "=", "users.id").on("mail.kind", "=", "email"),
    )
    .select(({ fn }) => ["phone.country", fn.countAll<number>().as("count")])
    .where("status", "!=", "deleted")
    .where("passwordHash", "is", null)
    .where(({ eb, or, and, not }) =>
      or([
        and([eb("phone.hash", "is not", null), not(oneOf(db, "phone.country", textable))]),
        and([eb("phone.hash", "is", null), eb("mail.hash", "is not", null)]),
      ]),
    )
    .$if(channels.email === "sent", (query) => query.where("mail.hash", "is", null))
    .groupBy("phone.country")
    .execute();
}

export async function checkSignInSettings(context: Context): Promise<void> {
  const fault = faultIn(context.settings);
  if (fault) throw new OperatorError(fault);
  const groups = await lockedOut(context);
  if (groups.length === 0) return;
  const count = groups.reduce((sum, group) => sum + Number(group.count), 0);
  const countries = groups.flatMap((group) => group.country ?? []).sort();
  let remedy = "Set SMTP_URL and SMTP_FROM.";
  if (countries.length > 0) {
    remedy = context.settings.TWILIO_ACCOUNT_SID
      ? `Add ${countries.join(",")} to ORBIT_SMS_COUNTRIES.`
      : "Set up Twilio too, or first have them add an email.";
  }
  const members = count === 1 ? "1 member" : `${count} members`;
  throw new OperatorError(`These settings leave ${members} with no way to sign in. ${remedy}`);
}
