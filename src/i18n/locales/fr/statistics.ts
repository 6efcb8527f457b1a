import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "Période",
    kind: { week: "Semaine", month: "Mois", year: "Année", all: "Tout" },
    previous: { week: "Semaine précédente", month: "Mois précédent", year: "Année précédente" },
    next: { week: "Semaine suivante", month: "Mois suivant", year: "Année suivante" },
    range: "%{from} – %{to}",
    since: "Depuis le %{date}",
  },
  empty: {
    title: "Ajoutez des entrées pour voir vos statistiques",
    diaryMessage: "Les tendances apparaissent dès la première.",
    periodMessage: "Aucune entrée sur cette période.",
  },
  prompt: {
    title: {
      week: "Revoyez vos semaines passées",
      month: "Voyez tout votre mois",
      year: "Voyez toute votre année",
      all: "Voyez tout, depuis le début",
    },
    message:
      "Les membres voient chaque semaine, chaque mois et chaque année. Les statistiques de la semaine en cours sont toujours gratuites.",
    seeMembership: "Découvrir l’adhésion",
    backToWeek: "Revenir à cette semaine",
  },
  summary: {
    recordCount: "Entrées",
    averageRating: "Évaluation moy.",
    totalDuration: "Durée totale",
    averageDuration: "Durée moyenne",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating} sur 5",
    notRated: "Sans évaluation",
    hours: "%{hours} h",
    hoursAndMinutes: "%{hours} h %{minutes}",
  },
  trend: {
    title: "Tendance",
    unit: { day: "entrées par jour", month: "entrées par mois", year: "entrées par an" },
  },
  duration: {
    title: "Durée",
    unit: {
      day: "moyenne en minutes, par jour",
      month: "moyenne en minutes, par mois",
      year: "moyenne en minutes, par an",
    },
  },
  yearGrid: {
    title: "Votre année",
    description: "Jours avec des entrées",
    dayCount: { one: "%{count} jour", other: "%{count} jours" },
  },
  weekdays: {
    title: "Jours de la semaine",
    finding: "Le %{weekday} est votre jour le plus fréquent",
    description: "Entrées par jour de la semaine",
  },
  timeOfDay: {
    title: "Moment de la journée",
    finding: {
      morning: "Le matin est votre moment le plus fréquent",
      afternoon: "L’après-midi est votre moment le plus fréquent",
      evening: "Le soir est votre moment le plus fréquent",
      night: "La nuit est votre moment le plus fréquent",
    },
    description: "Entrées par heure de début",
  },
  shares: {
    protection: "Protection",
    ofRecords: "des entrées",
    shareOfRecords: "%{share} des entrées",
    noPartner: "Sans partenaire",
    partnerNote: "Une entrée avec deux partenaires compte pour les deux.",
  },
  topItems: {
    place: "Lieux fréquents",
    pose: "Positions fréquentes",
    prop: "Accessoires fréquents",
    clothing: "Tenues fréquentes",
  },
  averageRating: "évaluation moyenne : %{rating}",
  showAll: "Tout afficher (%{count})",
  showFewer: "Afficher moins",
  chart: {
    description: "%{title}. %{values}",
    value: "%{label} : %{value}",
    valueSeparator: " ; ",
  },
};
