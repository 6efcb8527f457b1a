import { LANGUAGES } from "../../../src/domain/settings";
import { recognizeTitle } from "../../../src/features/backup/csv/columnTitles";
import { TARGET_LABELS } from "../../../src/features/backup/preview/targetLabels";
import { createTranslate } from "../../../src/i18n/translation";

const { custom: _custom, ignored: _ignored, ...BUILT_IN_LABELS } = TARGET_LABELS;
const TARGETS_WITH_LABEL_KEYS = [
  ...Object.entries(BUILT_IN_LABELS),
  ["partner", "history.filter.partner"],
  ["place", "common.listName.place"],
] as const;

test.each(LANGUAGES)("every column label in %s is a known title", (language) => {
  const t = createTranslate(language, String);
  for (const [target, key] of TARGETS_WITH_LABEL_KEYS) {
    expect([t(key), recognizeTitle(t(key))]).toEqual([t(key), target]);
  }
});
