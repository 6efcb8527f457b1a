import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "Поиск в заметках и списках",
  filter: { partner: "Партнёр", place: "Место", rating: "Оценка" },
  noPartner: "Без партнёра",
  deletedItem: "Удалённый элемент",
  protection: "Защита: %{method}",
  rating: "Оценка %{rating}",
  period: "%{firstDay} – %{lastDay}",
  removeFilter: "Убрать фильтр: %{name}",
  clearFilters: "Сбросить фильтры",
  clear: "Сбросить",
  noItems: {
    partner: "Здесь появятся партнёры из ваших записей.",
    place: "Здесь появятся места из ваших записей.",
  },
  findName: "Поиск по списку",
  noItemMatches: "В списке ничего не найдено.",
  emptyTitle: "Записей пока нет",
  emptyMessage: "Здесь будут все ваши записи, начиная с последней.",
  noMatchesTitle: "Ничего не найдено",
  noMatchesMessage: "Попробуйте другие слова или уберите часть фильтров.",
  showAll: "Показать все записи",
};
