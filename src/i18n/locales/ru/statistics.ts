import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "Период",
    kind: { week: "Неделя", month: "Месяц", year: "Год", all: "Всё" },
    previous: { week: "Предыдущая неделя", month: "Предыдущий месяц", year: "Предыдущий год" },
    next: { week: "Следующая неделя", month: "Следующий месяц", year: "Следующий год" },
    range: "%{from} – %{to}",
    since: "С %{date}",
  },
  empty: {
    title: "Добавьте записи, чтобы увидеть статистику",
    diaryMessage: "Картина начнёт складываться после первой записи.",
    periodMessage: "За этот период записей нет.",
  },
  prompt: {
    title: {
      week: "Посмотрите прошлые недели",
      month: "Посмотрите весь месяц",
      year: "Посмотрите весь год",
      all: "Посмотрите всё с самого начала",
    },
    message:
      "Участникам доступны все недели, месяцы и годы. Статистика за текущую неделю всегда бесплатна.",
    seeMembership: "Подробнее об участии",
    backToWeek: "К текущей неделе",
  },
  summary: {
    recordCount: "Записи",
    averageRating: "Средняя оценка",
    totalDuration: "Общая длительность",
    averageDuration: "Средняя длительность",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating} из 5",
    notRated: "Без оценки",
    hours: "%{hours} ч",
    hoursAndMinutes: "%{hours} ч %{minutes} мин",
  },
  trend: {
    title: "Динамика",
    unit: { day: "записей в день", month: "записей в месяц", year: "записей в год" },
  },
  duration: {
    title: "Длительность",
    unit: {
      day: "средняя по дням, мин",
      month: "средняя по месяцам, мин",
      year: "средняя по годам, мин",
    },
  },
  yearGrid: {
    title: "Ваш год",
    description: "Дни с записями",
    dayCount: {
      one: "%{count} день",
      few: "%{count} дня",
      many: "%{count} дней",
      other: "%{count} дня",
    },
  },
  weekdays: {
    title: "Дни недели",
    finding: "Самый частый день — %{weekday}",
    description: "Записи по дням недели",
  },
  timeOfDay: {
    title: "Время суток",
    finding: {
      morning: "Чаще всего — утром",
      afternoon: "Чаще всего — днём",
      evening: "Чаще всего — вечером",
      night: "Чаще всего — ночью",
    },
    description: "Записи по часу начала",
  },
  shares: {
    protection: "Защита",
    ofRecords: "доля записей",
    shareOfRecords: "%{share} записей",
    noPartner: "Без партнёра",
    partnerNote: "Запись с двумя партнёрами учитывается для обоих.",
  },
  topItems: {
    place: "Топ мест",
    pose: "Топ поз",
    prop: "Топ аксессуаров",
    clothing: "Топ одежды",
  },
  averageRating: "средняя оценка %{rating}",
  showAll: "Показать все (%{count})",
  showFewer: "Свернуть",
  chart: {
    description: "%{title}. %{values}",
    value: "%{label}: %{value}",
    valueSeparator: "; ",
  },
};
