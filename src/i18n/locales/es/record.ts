import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "Duración",
  place: "Lugar",
  protection: "Protección",
  calories: "Calorías",
  hrAvg: "FC media",
  hrMax: "FC máxima",
  kilocalories: "%{value} kcal",
  beatsPerMinute: "%{value} lpm",
  importedFromHealth: "Importado de Salud",
  recordedInZone: "Registrado como %{time} (%{zone})",
  delete: "Eliminar registro",
  deleteTitle: "¿Eliminar este registro?",
  deleteMessage: "Desaparecerá de este teléfono. Esto no se puede deshacer.",
  missingTitle: "Este registro no está aquí",
  missingMessage: "Puede que se haya eliminado.",
};
