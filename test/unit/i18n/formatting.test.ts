import { createFormatters } from "../../../src/i18n/formatters";
import { getFormattingTag } from "../../../src/i18n/language";
import { createTranslate } from "../../../src/i18n/translation";

const translateEnglish = createTranslate("en", createFormatters("en-US", null).formatNumber);

test.each(["%{count}", "%{name}", "{{name}}", "$&", "$1"])("shows the name %s as typed", (name) => {
  expect(translateEnglish("common.itemName.duplicate", { name, count: 3 })).toBe(
    `“${name}” is already in this list.`,
  );
});

test.each([
  [0, "0 records"],
  [1, "1 record"],
  [1200, "1,200 records"],
])("words the count %i as %s", (count, expected) => {
  expect(translateEnglish("common.recordCount", { count })).toBe(expected);
});

test.each([
  ["en-US", true, /^00:05$/],
  ["en-US", null, /^12:05\sAM$/],
  ["de-DE", false, /^12:05\sAM$/],
  ["de-DE", null, /^00:05$/],
])(
  "in %s with the 24-hour setting %s, five past midnight matches %s",
  (languageTag, uses24HourClock, expected) => {
    expect(
      createFormatters(languageTag, uses24HourClock).formatTime(new Date("2027-01-23T00:05")),
    ).toMatch(expected);
  },
);

test("formats with the device's region when it has the app's language", () => {
  expect(getFormattingTag("en", ["de-AT", "en-GB"])).toBe("en-GB");
});

test("formats with the app's language when the device lacks it", () => {
  expect(getFormattingTag("ja", ["de-AT"])).toBe("ja");
});
