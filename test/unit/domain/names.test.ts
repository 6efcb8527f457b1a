import { validateName } from "../../../src/domain/listItem";
import { foldForSearch } from "../../../src/domain/text";

test.each([
  ["Émile", "émile"],
  ["Émile", " Émile "],
  ["Émile", "E\u0301mile"],
  ["Straße", "STRASSE"],
  ["Дача", "ДАЧА"],
  ["Οδυσσέας", "ΟΔΥΣΣΈΑΣ"],
  ["Old apartment", "old  apartment"],
])("%s makes %j a duplicate", (existingName, typedName) => {
  expect(validateName(typedName, [{ name: existingName }]).status).toBe("duplicate");
});

test("an accent makes a different name", () => {
  expect(validateName("Emile", [{ name: "Émile" }])).toEqual({ status: "valid", name: "Emile" });
});

test("rejects a blank name", () => {
  expect(validateName(" \u3000 ", []).status).toBe("empty");
});

test("accepts 40 characters outside the Basic Multilingual Plane", () => {
  expect(validateName("🌙".repeat(40), []).status).toBe("valid");
});

test("rejects 41 characters", () => {
  expect(validateName("a".repeat(41), []).status).toBe("tooLong");
});

test.each([
  ["Émile", "emile"],
  ["ＣＡＦÉ", "cafe"],
  ["Ёлка", "елка"],
  ["한국", "한국"],
])("folds %s to %s for search", (text, expected) => {
  expect(foldForSearch(text)).toBe(expected);
});
