import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "Buscar em anotações e listas",
  filter: { partner: "Companhia", place: "Lugar", rating: "Avaliação" },
  noPartner: "Sem companhia",
  deletedItem: "Item excluído",
  protection: "Proteção: %{method}",
  rating: "Avaliação %{rating}",
  period: "%{firstDay} – %{lastDay}",
  removeFilter: "Remover filtro: %{name}",
  clearFilters: "Limpar filtros",
  clear: "Limpar",
  noItems: {
    partner: "As companhias que você adicionar aos registros aparecerão aqui.",
    place: "Os lugares que você adicionar aos registros aparecerão aqui.",
  },
  findName: "Buscar um nome",
  noItemMatches: "Nenhum nome corresponde à sua busca.",
  emptyTitle: "Ainda não há registros",
  emptyMessage: "Tudo o que você registrar ficará aqui, a partir do mais recente.",
  noMatchesTitle: "Nenhum resultado",
  noMatchesMessage: "Tente outras palavras ou menos filtros.",
  showAll: "Ver todos os registros",
};
