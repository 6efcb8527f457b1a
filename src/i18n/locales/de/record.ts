import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "Dauer",
  place: "Ort",
  protection: "Schutz",
  calories: "Kalorien",
  hrAvg: "Mittlerer Puls",
  hrMax: "Max. Puls",
  kilocalories: "%{value} kcal",
  beatsPerMinute: "%{value} bpm",
  importedFromHealth: "Aus Health importiert",
  recordedInZone: "Eingetragen als %{time} (%{zone})",
  delete: "Eintrag löschen",
  deleteTitle: "Diesen Eintrag löschen?",
  deleteMessage: "Er wird von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.",
  missingTitle: "Eintrag nicht gefunden",
  missingMessage: "Vielleicht wurde er gelöscht.",
};
