import { DAY, HOUR, MINUTE } from "@orbit/contract/time";
import { locale, t } from "./index";

function formatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (time) => {
    format ??= new Intl.DateTimeFormat(locale, options);
    return format.format(time);
  };
}

/** "2:30 PM" */
export const formatTime = formatter({ hour: "numeric", minute: "2-digit" });
/** "March 4, 2027" */
export const formatDate = formatter({ day: "numeric", month: "long", year: "numeric" });
/** "Mar 4, 2:30 PM" */
export const formatDateTime = formatter({
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});
const formatWeekday = formatter({ weekday: "long" });

/** Calendar days in the device's time zone, so that a change of clocks does not miscount. */
export function daysBetween(earlier: number, later: number): number {
  const midnight = (time: number): number => new Date(time).setHours(0, 0, 0, 0);
  return Math.round((midnight(later) - midnight(earlier)) / DAY);
}

/** The time alone when it is today's. */
export function formatMoment(time: number, now: number = Date.now()): string {
  return daysBetween(time, now) === 0 ? formatTime(time) : formatDateTime(time);
}

/** "Today", "Yesterday", a weekday within the week, then the date. */
export function formatDay(time: number, now: number = Date.now()): string {
  const days = daysBetween(time, now);
  if (days === 0) return t("common.time.today");
  if (days === 1) return t("common.time.yesterday");
  return days > 1 && days < 7 ? formatWeekday(time) : formatDate(time);
}

/** "Just now", "5 min ago", "2 hours ago", "3 days ago", then the date. */
export function formatAge(time: number, now: number = Date.now()): string {
  const age = now - time;
  if (age < MINUTE) return t("common.time.now");
  if (age < HOUR) return t("common.time.minutes", { count: Math.floor(age / MINUTE) });
  if (age < DAY) return t("common.time.hours", { count: Math.floor(age / HOUR) });
  return age < 30 * DAY
    ? t("common.time.days", { count: Math.floor(age / DAY) })
    : formatDate(time);
}
