import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "Durée",
  place: "Lieu",
  protection: "Protection",
  calories: "Calories",
  hrAvg: "FC moyenne",
  hrMax: "FC maximale",
  kilocalories: "%{value} kcal",
  beatsPerMinute: "%{value} bpm",
  importedFromHealth: "Importé depuis Santé",
  recordedInZone: "Heure d’origine : %{time} (%{zone})",
  delete: "Supprimer l’entrée",
  deleteTitle: "Supprimer cette entrée ?",
  deleteMessage: "Elle disparaîtra de ce téléphone. Cette action est irréversible.",
  missingTitle: "Cette entrée est introuvable",
  missingMessage: "Elle a peut-être été supprimée.",
};
