import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "Mês anterior",
  nextMonth: "Próximo mês",
  chooseMonth: "Escolher mês",
  previousYear: "Ano anterior",
  nextYear: "Próximo ano",
  averageRating: "avaliação média: %{rating}",
  emptyTitle: "Ainda não há registros",
  emptyMessage: "O que você adicionar fica neste celular.",
  restoreBackup: "Restaurar um backup",
  emptyDay: "Nada registrado neste dia.",
  timer: {
    start: "Iniciar cronômetro",
    since: "desde %{time}",
    elapsed: "Cronômetro ativo há %{duration}, desde %{time}",
    finish: "Encerrar",
    discard: "Descartar cronômetro",
    discardTitle: "Descartar o cronômetro?",
    discardMessage: "Ele é interrompido e nenhum registro é salvo.",
  },
};
