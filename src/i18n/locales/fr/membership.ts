import type { Messages } from "../../messages";

export const membership: Messages["membership"] = {
  title: "Adhésion Linen",
  banner: {
    none: "Toutes les statistiques, les thèmes et plus",
    active: "Active. Merci de votre soutien",
    lapsed: "Terminée. Vos entrées sont toujours là",
  },
  extras: {
    statistics: {
      title: "Toutes les statistiques",
      description: "Semaines, mois, années, et depuis le début",
    },
    themes: { title: "Les six thèmes", description: "En clair et en sombre" },
    health: {
      title: "Import depuis Santé",
      description: "Fréquence cardiaque et calories de votre montre",
    },
    customFields: { title: "Champs personnalisés", description: "Notez ce qui compte pour vous" },
  },
  plansLabel: "Formules",
  plans: {
    yearly: {
      name: "Annuelle",
      renewal: "Renouvelée chaque année",
      buy: "S’abonner · %{price}/an",
      terms:
        "Se renouvelle à %{price} par an jusqu’à résiliation dans la boutique, au moins un jour avant le renouvellement. Si l’adhésion prend fin, vos entrées restent à vous.",
    },
    monthly: {
      name: "Mensuelle",
      renewal: "Renouvelée chaque mois",
      buy: "S’abonner · %{price}/mois",
      terms:
        "Se renouvelle à %{price} par mois jusqu’à résiliation dans la boutique, au moins un jour avant le renouvellement. Si l’adhésion prend fin, vos entrées restent à vous.",
    },
    lifetime: {
      name: "Achat unique",
      renewal: "Sans renouvellement",
      buy: "Acheter · %{price}",
      terms:
        "Vous payez %{price} une seule fois et rien ne se renouvelle. L’achat reste lié à votre compte de la boutique, même sur un nouveau téléphone.",
    },
  },
  restore: "Restaurer les achats",
  terms: "Conditions",
  privacy: "Confidentialité",
  offersUnavailable: {
    title: "Impossible de charger les prix",
    message: "Vérifiez votre connexion et réessayez. Votre journal fonctionne hors ligne.",
  },
  lapsed:
    "Votre adhésion a pris fin. Toutes vos entrées sont toujours là, et vous pouvez continuer à en ajouter.",
  status: {
    timedOut: "La boutique met trop de temps à répondre. Veuillez réessayer.",
    cancelled: "Achat annulé. Rien ne vous a été facturé.",
    pending:
      "Votre achat est en attente d’approbation ou de paiement. L’adhésion commencera dès que la boutique l’aura confirmé.",
    unreachable: "La boutique est injoignable. Vérifiez votre connexion et réessayez.",
    failed: "La boutique n’a pas pu finaliser l’achat. Rien n’a changé.",
    nothingToRestore: "Ce compte de la boutique n’a aucune adhésion active à restaurer.",
    restoreFailed: "Impossible de vérifier vos achats. Rien n’a changé. Veuillez réessayer.",
  },
  active: {
    title: "Vous êtes membre",
    message: "Grâce à vous, Linen reste indépendant et sans publicité. Merci.",
    billing: "Facturation via votre compte de la boutique",
    included: "Inclus",
    manage: "Gérer l’abonnement",
    manageFailed: "Impossible d’ouvrir la boutique. Vous trouverez vos abonnements dans son app.",
    changePlan: "Changer de formule",
    subscriptionContinues:
      "Un achat unique ne met pas fin à un abonnement. Si vous en avez un, résiliez-le dans la boutique.",
  },
};
