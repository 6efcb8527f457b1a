import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "Periodo",
    kind: { week: "Semana", month: "Mes", year: "Año", all: "Todo" },
    previous: { week: "Semana anterior", month: "Mes anterior", year: "Año anterior" },
    next: { week: "Semana siguiente", month: "Mes siguiente", year: "Año siguiente" },
    range: "%{from} – %{to}",
    since: "Desde el %{date}",
  },
  empty: {
    title: "Añade registros para ver estadísticas",
    diaryMessage: "Las tendencias aparecen a partir del primero.",
    periodMessage: "No hay registros en este periodo.",
  },
  prompt: {
    title: {
      week: "Mira tus semanas anteriores",
      month: "Mira tu mes completo",
      year: "Mira tu año completo",
      all: "Míralo todo, desde el principio",
    },
    message:
      "Los miembros ven cada semana, mes y año. Las estadísticas de esta semana siempre son gratis.",
    seeMembership: "Ver membresía",
    backToWeek: "Volver a esta semana",
  },
  summary: {
    recordCount: "Registros",
    averageRating: "Valoración media",
    totalDuration: "Duración total",
    averageDuration: "Duración media",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating} de 5",
    notRated: "Sin valorar",
    hours: "%{hours} h",
    hoursAndMinutes: "%{hours} h %{minutes}",
  },
  trend: {
    title: "Tendencia",
    unit: { day: "registros por día", month: "registros por mes", year: "registros por año" },
  },
  duration: {
    title: "Duración",
    unit: {
      day: "media de minutos por día",
      month: "media de minutos por mes",
      year: "media de minutos por año",
    },
  },
  yearGrid: {
    title: "Tu año",
    description: "Días con registros",
    dayCount: { one: "%{count} día", other: "%{count} días" },
  },
  weekdays: {
    title: "Días de la semana",
    finding: "Tu día más frecuente es el %{weekday}",
    description: "Registros por día de la semana",
  },
  timeOfDay: {
    title: "Momento del día",
    finding: {
      morning: "La mañana es tu momento más frecuente",
      afternoon: "La tarde es tu momento más frecuente",
      evening: "El anochecer es tu momento más frecuente",
      night: "La noche es tu momento más frecuente",
    },
    description: "Registros por hora de inicio",
  },
  shares: {
    protection: "Protección",
    ofRecords: "de los registros",
    shareOfRecords: "%{share} de los registros",
    noPartner: "Sin pareja",
    partnerNote: "Un registro con dos parejas cuenta para ambas.",
  },
  topItems: {
    place: "Lugares frecuentes",
    pose: "Posturas frecuentes",
    prop: "Accesorios frecuentes",
    clothing: "Ropa frecuente",
  },
  averageRating: "valoración media: %{rating}",
  showAll: "Ver todo (%{count})",
  showFewer: "Ver menos",
  chart: { description: "%{title}. %{values}", value: "%{label}: %{value}", valueSeparator: "; " },
};
