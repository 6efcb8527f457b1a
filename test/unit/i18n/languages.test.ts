import { LANGUAGES } from "../../../src/domain/settings";
import { getDeviceLanguage } from "../../../src/i18n/language";
import { messagesByLanguage } from "../../../src/i18n/messages";
import { createTranslate } from "../../../src/i18n/translation";

type Message = string | Record<string, string>;

/** Flattens a message tree to its keys. A plural node stays one message. */
function flattenMessages(node: object, prefix = ""): [string, Message][] {
  return Object.entries(node).flatMap(([name, value]): [string, Message][] => {
    const isPlural =
      typeof value === "object" &&
      Object.keys(value).every((key) => /^(one|few|many|other)$/.test(key));
    return typeof value === "string" || isPlural
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`);
  });
}

function getTexts(message: Message) {
  return typeof message === "string" ? [message] : Object.values(message);
}

/** Lists each distinct set of placeholders among a message's forms. */
function getPlaceholderSets(message: Message) {
  return [
    ...new Set(getTexts(message).map((text) => (text.match(/%\{\w+\}/g) ?? []).sort().join())),
  ];
}

const englishMessages = flattenMessages(messagesByLanguage.en);

describe.each(LANGUAGES)("%s", (language) => {
  const messages = flattenMessages(messagesByLanguage[language]);

  test("has the keys and placeholders of English", () => {
    const describeMessages = (entries: typeof messages) =>
      Object.fromEntries(entries.map(([key, message]) => [key, getPlaceholderSets(message)]));
    expect(describeMessages(messages)).toEqual(describeMessages(englishMessages));
  });

  test("has the plural forms that its counts select, wherever English has a plural", () => {
    const pluralRules = new Intl.PluralRules(language);
    const expectedForms = [
      ...new Set([0, 1, 2, 5, 1.5].map((count) => pluralRules.select(count))),
    ].sort();
    const listPlurals = (entries: typeof messages) =>
      entries.filter(([, message]) => typeof message === "object");
    expect(
      Object.fromEntries(
        listPlurals(messages).map(([key, forms]) => [key, Object.keys(forms).sort()]),
      ),
    ).toEqual(
      Object.fromEntries(listPlurals(englishMessages).map(([key]) => [key, expectedForms])),
    );
  });

  test("has no empty message", () => {
    expect(messages.filter(([, message]) => getTexts(message).includes(""))).toEqual([]);
  });

  test("words a count of a million", () => {
    expect(createTranslate(language, String)("common.recordCount", { count: 1_000_000 })).toContain(
      "1000000",
    );
  });
});

test.each([
  [1, "1 запись"],
  [3, "3 записи"],
  [11, "11 записей"],
  [21, "21 запись"],
])("Russian words the count %i as %s", (count, expected) => {
  expect(createTranslate("ru", String)("common.recordCount", { count }).replace(/\s/g, " ")).toBe(
    expected,
  );
});

test.each([
  [["de-AT"], "de"],
  [["pt-PT"], "pt-BR"],
  [["zh-Hans-CN"], "zh-Hans"],
  [["nl-NL", "fr-BE"], "fr"],
  [["nl-NL"], "en"],
])("the device languages %j select %s", (deviceTags, expected) => {
  expect(getDeviceLanguage(deviceTags)).toBe(expected);
});
