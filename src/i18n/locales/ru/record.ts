import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "Длительность",
  place: "Место",
  protection: "Защита",
  calories: "Калории",
  hrAvg: "Средний пульс",
  hrMax: "Макс. пульс",
  kilocalories: "%{value} ккал",
  beatsPerMinute: "%{value} уд/мин",
  importedFromHealth: "Импортировано из «Здоровья»",
  recordedInZone: "Записано как %{time} (%{zone})",
  delete: "Удалить запись",
  deleteTitle: "Удалить эту запись?",
  deleteMessage: "Она исчезнет с этого телефона. Это нельзя отменить.",
  missingTitle: "Запись не найдена",
  missingMessage: "Возможно, она удалена.",
};
