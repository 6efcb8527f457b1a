import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "Предыдущий месяц",
  nextMonth: "Следующий месяц",
  chooseMonth: "Выбрать месяц",
  previousYear: "Предыдущий год",
  nextYear: "Следующий год",
  averageRating: "средняя оценка %{rating}",
  emptyTitle: "Записей пока нет",
  emptyMessage: "Всё, что вы добавите, останется на этом телефоне.",
  restoreBackup: "Восстановить из копии",
  emptyDay: "В этот день записей нет.",
  timer: {
    start: "Включить таймер",
    since: "с %{time}",
    elapsed: "Таймер идёт %{duration}, с %{time}",
    finish: "Завершить",
    discard: "Сбросить таймер",
    discardTitle: "Сбросить таймер?",
    discardMessage: "Он остановится, а запись не сохранится.",
  },
};
