import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "Дневник", appearance: "Оформление", data: "Данные", about: "О приложении" },
  lists: "Списки",
  customFields: "Свои поля",
  yourData: "Ваши данные",
  yourDataValue: "Копия, экспорт",
  version: "Linen %{version}",
  theme: {
    title: "Тема",
    colorSchemeLabel: "Светлая или тёмная",
    colorScheme: { system: "Авто", light: "Светлая", dark: "Тёмная" },
    names: {
      rose: "Роза",
      graphite: "Графит",
      clay: "Глина",
      plum: "Слива",
      ocean: "Океан",
      sage: "Шалфей",
    },
    lapsed: "Тема «%{name}» вернётся, когда вы возобновите участие.",
  },
  language: { title: "Язык", system: "Как на телефоне" },
  feedback: {
    title: "Отправить отзыв",
    subject: "Отзыв о Linen",
    noMailApp:
      "На этом телефоне не настроена почта. Вы можете написать на этот адрес откуда угодно:",
  },
};
