import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  chooseMonth: "Elegir mes",
  previousYear: "Año anterior",
  nextYear: "Año siguiente",
  averageRating: "valoración media: %{rating}",
  emptyTitle: "Aún no hay registros",
  emptyMessage: "Lo que añadas se queda en este teléfono.",
  restoreBackup: "Restaurar una copia",
  emptyDay: "No hay registros este día.",
  timer: {
    start: "Iniciar cronómetro",
    since: "inicio: %{time}",
    elapsed: "Cronómetro en marcha: %{duration}. Inicio: %{time}",
    finish: "Terminar",
    discard: "Descartar cronómetro",
    discardTitle: "¿Descartar el cronómetro?",
    discardMessage: "Se detiene y no se guarda ningún registro.",
  },
};
