import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "Buscar en notas y listas",
  filter: { partner: "Pareja", place: "Lugar", rating: "Valoración" },
  noPartner: "Sin pareja",
  deletedItem: "Elemento eliminado",
  protection: "Protección: %{method}",
  rating: "Valoración %{rating}",
  period: "%{firstDay} – %{lastDay}",
  removeFilter: "Quitar filtro: %{name}",
  clearFilters: "Quitar filtros",
  clear: "Quitar",
  noItems: {
    partner: "Las parejas que añadas a tus registros aparecerán aquí.",
    place: "Los lugares que añadas a tus registros aparecerán aquí.",
  },
  findName: "Buscar un nombre",
  noItemMatches: "Ningún nombre coincide con tu búsqueda.",
  emptyTitle: "Aún no hay registros",
  emptyMessage: "Todo lo que registres estará aquí, con lo más reciente primero.",
  noMatchesTitle: "Sin resultados",
  noMatchesMessage: "Prueba con otras palabras o menos filtros.",
  showAll: "Ver todos los registros",
};
