import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "Período",
    kind: { week: "Semana", month: "Mês", year: "Ano", all: "Tudo" },
    previous: { week: "Semana anterior", month: "Mês anterior", year: "Ano anterior" },
    next: { week: "Próxima semana", month: "Próximo mês", year: "Próximo ano" },
    range: "%{from} – %{to}",
    since: "Desde %{date}",
  },
  empty: {
    title: "Adicione registros para ver estatísticas",
    diaryMessage: "Os padrões aparecem a partir do primeiro.",
    periodMessage: "Nada registrado neste período.",
  },
  prompt: {
    title: {
      week: "Veja suas semanas anteriores",
      month: "Veja seu mês inteiro",
      year: "Veja seu ano inteiro",
      all: "Veja tudo, desde o começo",
    },
    message:
      "Membros veem todas as semanas, meses e anos. As estatísticas desta semana são sempre grátis.",
    seeMembership: "Ver planos",
    backToWeek: "Voltar para esta semana",
  },
  summary: {
    recordCount: "Registros",
    averageRating: "Avaliação média",
    totalDuration: "Duração total",
    averageDuration: "Duração média",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating} de 5",
    notRated: "Sem avaliação",
    hours: "%{hours} h",
    hoursAndMinutes: "%{hours} h %{minutes}",
  },
  trend: {
    title: "Tendência",
    unit: { day: "registros por dia", month: "registros por mês", year: "registros por ano" },
  },
  duration: {
    title: "Duração",
    unit: {
      day: "média de minutos por dia",
      month: "média de minutos por mês",
      year: "média de minutos por ano",
    },
  },
  yearGrid: {
    title: "Seu ano",
    description: "Dias com registros",
    dayCount: { one: "%{count} dia", other: "%{count} dias" },
  },
  weekdays: {
    title: "Dias da semana",
    finding: "Seu dia mais frequente é %{weekday}",
    description: "Registros por dia da semana",
  },
  timeOfDay: {
    title: "Hora do dia",
    finding: {
      morning: "A manhã é seu horário mais frequente",
      afternoon: "A tarde é seu horário mais frequente",
      evening: "O anoitecer é seu horário mais frequente",
      night: "A noite é seu horário mais frequente",
    },
    description: "Registros por hora de início",
  },
  shares: {
    protection: "Proteção",
    ofRecords: "dos registros",
    shareOfRecords: "%{share} dos registros",
    noPartner: "Sem companhia",
    partnerNote: "Um registro com duas companhias conta para ambas.",
  },
  topItems: {
    place: "Lugares frequentes",
    pose: "Posições frequentes",
    prop: "Acessórios frequentes",
    clothing: "Roupas frequentes",
  },
  averageRating: "avaliação média: %{rating}",
  showAll: "Ver tudo (%{count})",
  showFewer: "Ver menos",
  chart: { description: "%{title}. %{values}", value: "%{label}: %{value}", valueSeparator: "; " },
};
