import type { Messages } from "../../messages";

export const legal: Messages["legal"] = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "Avertissement",
    adultsTitle: "Pour les adultes",
    adultsText: "Vous devez avoir 18 ans ou plus pour utiliser Linen.",
    personalTitle: "Pour un usage personnel",
    personalText:
      "Linen conserve vos propres notes. Ses chiffres décrivent uniquement ce que vous avez saisi.",
    medicalTitle: "Aucun avis médical",
    medicalText:
      "Rien dans Linen ne constitue un conseil, un diagnostic ou un moyen de prévention. Pour toute question de santé, adressez-vous à un professionnel qualifié.",
    careTitle: "À utiliser avec attention",
    careText:
      "Faites passer la santé, la sécurité et le consentement mutuel avant tout, et respectez la vie privée des personnes que vous mentionnez.",
  },
  privacy: {
    title: "Confidentialité",
    localTitle: "Tout reste sur ce téléphone",
    localText:
      "Linen n’a ni compte, ni serveur, ni publicité, ni mesure d’audience. Ce que vous saisissez est chiffré sur ce téléphone et exclu des sauvegardes dans le cloud. Nous ne le recevons jamais.",
    healthTitle: "Données de santé",
    healthText:
      "Si vous l’autorisez, Linen lit la fréquence cardiaque et l’énergie en activité pour la plage horaire de votre choix, et seulement à votre demande. Le résumé est conservé avec votre entrée. Linen n’écrit jamais dans votre app de santé et ne partage jamais les données lues.",
    purchasesTitle: "Achats",
    purchasesText:
      "Apple ou Google gère le paiement. Linen conserve uniquement votre type d’adhésion et la date de sa dernière vérification.",
    sharingTitle: "Ce que vous choisissez d’envoyer",
    sharingText:
      "Les exports et les sauvegardes vont là où vous les envoyez. Un e-mail de commentaires contient ce que vous écrivez, ainsi que la version de l’app et du système.",
    deletionTitle: "Suppression",
    deletionText:
      "« Supprimer toutes les données » efface tout ce que Linen conserve sur ce téléphone, ainsi que sa clé de chiffrement. Les fichiers déjà exportés ne sont pas concernés.",
  },
  terms: {
    title: "Conditions",
    useTitle: "Utilisation de Linen",
    useText:
      "Linen est fourni en l’état, sous licence, pour un usage personnel par des adultes. Les droits que vous accorde le droit de la consommation restent inchangés.",
    dataTitle: "Vos entrées vous appartiennent",
    dataText:
      "Elles n’existent que sur ce téléphone. Nous ne pouvons récupérer ni un téléphone, ni un code, ni un mot de passe de sauvegarde perdus : gardez donc une sauvegarde.",
    renewalTitle: "Renouvellement",
    renewalText:
      "Les adhésions mensuelle et annuelle sont facturées sur votre compte de la boutique et se renouvellent au prix indiqué, sauf résiliation au moins 24 heures avant la fin de la période. L’achat unique ne se renouvelle jamais.",
    cancellationTitle: "Résiliation et remboursements",
    cancellationText:
      "Résiliez à tout moment depuis votre compte de la boutique. Apple ou Google gère les remboursements. À la fin d’une adhésion, vous gardez toutes vos entrées et pouvez toujours en ajouter, les modifier et les exporter.",
  },
};
