import type { Messages } from "../../messages";

export const record: Messages["record"] = {
  duration: "Duração",
  place: "Lugar",
  protection: "Proteção",
  calories: "Calorias",
  hrAvg: "FC média",
  hrMax: "FC máxima",
  kilocalories: "%{value} kcal",
  beatsPerMinute: "%{value} bpm",
  importedFromHealth: "Importado do Saúde",
  recordedInZone: "Registrado como %{time} (%{zone})",
  delete: "Excluir registro",
  deleteTitle: "Excluir este registro?",
  deleteMessage: "Ele será apagado deste celular. Isso não pode ser desfeito.",
  missingTitle: "Este registro não está aqui",
  missingMessage: "Ele pode ter sido excluído.",
};
