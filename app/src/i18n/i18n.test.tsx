import { ApiError } from "@orbit/contract/errors";
import { line, required } from "@orbit/contract/text";
import { HOUR } from "@orbit/contract/time";
import { describeError } from "@/data/describe-error";
import { formatAge, formatDay, formatTime } from "./dates";
import { t } from "./index";
import { describeIssue } from "./issues";
import { pseudoTranslate } from "./pseudo";

test("a member's text is inserted as text, and cannot reorder the sentence", () => {
  expect(t("common.remove", { name: "<b>O'Neil</b> $t(common.back) {{name}}" })).toBe(
    "Remove <b>O'Neil</b> $t(common.back) {{name}}",
  );
  expect(t("common.remove", { name: "ליאת" })).toBe("Remove \u2068ליאת\u2069");
});

test("ages have plurals, and a clock that runs behind reads as now", () => {
  expect([-HOUR, HOUR, 2 * HOUR].map((age) => formatAge(0, age))).toEqual([
    "Just now",
    "1 hour ago",
    "2 hours ago",
  ]);
});

test("yesterday ends at midnight, not 24 hours on", () => {
  const midnight = new Date(2027, 2, 15).getTime();
  expect([midnight - 1, midnight].map((time) => formatDay(time, midnight + 1))).toEqual([
    "Yesterday",
    "Today",
  ]);
});

test("a schema's problems are worded for people", () => {
  const problem = (text: string) =>
    describeIssue(required(line(3)).safeParse(text).error?.issues[0]);

  expect(problem(" ")).toBe("This can't be empty.");
  expect(problem("four")).toBe("Keep this to 3 characters or fewer.");
});

test("a refusal is worded by its code, and says when to try again", () => {
  const retryAt = Date.now();
  const text = describeError(new ApiError("unavailable", { message: "server words", retryAt }));

  expect(text).toContain(t("errors.unavailable"));
  expect(text).toContain(formatTime(retryAt));
});

test("the pseudo-language keeps only the placeholders", () => {
  expect(pseudoTranslate({ a: { b: "Hi {{name}}" } }).a.b).toMatch(
    /^[\u05d0-\u05ea]{3} \{\{name\}\}$/,
  );
});
