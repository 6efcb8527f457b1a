import type { Messages } from "../../messages";

export const health: Messages["health"] = {
  title: "Santé",
  import: "Importer depuis Santé",
  openSettings: "Ouvrir les réglages",
  settingsFailed:
    "Impossible d’ouvrir les réglages. Vous les trouverez dans l’app de santé de votre téléphone.",
  result: {
    imported: "Fréquence cardiaque et calories importées.",
    noHeartRate: "Calories importées. Santé n’a pas de fréquence cardiaque pour ce moment.",
    noCalories: "Fréquence cardiaque importée. Santé n’a pas de calories pour ce moment.",
    noData: "Aucune donnée de santé pour ce moment",
    denied: "Autorisez l’accès à Santé dans les réglages du système",
    unavailable:
      "Santé n’est pas disponible sur ce téléphone. Vous pouvez saisir les valeurs à la main.",
    failed: "Impossible de lire les données de Santé. Veuillez réessayer.",
    noDuration: "Indiquez d’abord une durée, pour que Linen sache quelle plage horaire lire.",
  },
  outOfRange: {
    calories:
      "Santé indique %{value} kcal. Une entrée accepte de %{min} à %{max} : cette valeur a donc été ignorée.",
    hrAvg:
      "Santé indique une moyenne de %{value} bpm. Une entrée accepte de %{min} à %{max} : cette valeur a donc été ignorée.",
    hrMax:
      "Santé indique un maximum de %{value} bpm. Une entrée accepte de %{min} à %{max} : cette valeur a donc été ignorée.",
  },
  permission: {
    notRequested: {
      value: "Non configuré",
      title: "Complétez vos entrées avec votre montre",
      message:
        "Les membres peuvent importer la fréquence cardiaque et les calories. Les saisir reste toujours gratuit.",
    },
    granted: {
      value: "Autorisé",
      title: "L’accès à Santé est autorisé",
      message:
        "Utilisez « Importer depuis Santé » dans une entrée pour renseigner la fréquence cardiaque et les calories.",
    },
    unknown: {
      value: "Géré dans Santé",
      title: "L’accès se gère dans l’app Santé",
      message:
        "Ce téléphone n’indique pas aux apps ce que vous avez autorisé. Pour vérifier, ouvrez Santé, touchez votre photo, puis Apps et Linen.",
    },
    denied: {
      value: "Non autorisé",
      title: "L’accès à Santé est désactivé",
      message:
        "Autorisez l’accès à Santé dans les réglages du système pour importer la fréquence cardiaque et les calories.",
    },
    unavailable: {
      value: "Indisponible",
      title: "Santé n’est pas disponible",
      message:
        "Ce téléphone n’a pas d’app de santé que Linen puisse lire, ou elle doit être mise à jour. Vous pouvez saisir les valeurs à la main.",
    },
  },
  allow: "Autoriser l’accès à Santé",
  requestFailed: "Santé n’a pas répondu. Veuillez réessayer.",
  androidStoreName: "Santé Connect",
  androidStoreDescription: "C’est là que Linen lit les données de santé de ce téléphone",
  factsTitle: "Comment ça marche",
  facts: {
    scope: {
      title: "Deux mesures",
      description: "Fréquence cardiaque et énergie en activité, rien d’autre",
    },
    timing: {
      title: "Seulement à votre demande",
      description: "Et seulement pour la durée de l’entrée",
    },
    readOnly: { title: "Lecture seule", description: "Linen n’écrit jamais dans Santé" },
  },
};
