import type { Messages } from "../../messages";

export const lock: Messages["lock"] = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "Effacer le dernier chiffre",
    progress: "Chiffres saisis : %{entered} sur %{total}",
  },
  entry: {
    title: "Saisissez le code",
    verificationTitle: "Confirmez que c’est vous",
    verificationHint: "Saisissez votre code pour continuer.",
    wrong: "Code incorrect. Réessayez.",
    cooldown: "Trop de tentatives. Réessayez dans %{time}",
    cooldownAnnouncement: {
      one: "Trop de tentatives. Réessayez dans %{count} seconde.",
      other: "Trop de tentatives. Réessayez dans %{count} secondes.",
    },
    delayed:
      "Le stockage est peut-être plein. Ne fermez pas Linen : la vérification prend 30 secondes.",
    failed: "Impossible de vérifier le code. Réessayez.",
    unreadableTitle: "Impossible de vérifier le code",
    unreadableMessage:
      "Le stockage sécurisé de ce téléphone n’a pas répondu. Rien n’a été supprimé. Réessayez ou redémarrez le téléphone.",
    missingTitle: "Impossible de déverrouiller Linen",
    missingMessage:
      "Le code n’est plus dans le stockage sécurisé de ce téléphone. Si un redémarrage ne suffit pas, le seul moyen de retrouver l’accès est de supprimer toutes les données. Vous pourrez ensuite restaurer une sauvegarde.",
  },
  biometrics: {
    face: {
      name: "Reconnaissance faciale",
      use: "Utiliser le visage",
      offerTitle: "Déverrouiller d’un regard ?",
    },
    fingerprint: {
      name: "Empreinte digitale",
      use: "Utiliser l’empreinte",
      offerTitle: "Déverrouiller du bout du doigt ?",
    },
    unlockPrompt: "Déverrouiller Linen",
    usePasscode: "Utiliser le code",
    changed:
      "Les empreintes ou les visages de ce téléphone ont changé : Linen ne les utilise plus.",
    notRecognized:
      "La reconnaissance a échoué, cette option reste donc désactivée. Vous pouvez réessayer.",
  },
  forgot: {
    title: "Code oublié ?",
    message:
      "Le code ne peut être ni récupéré ni réinitialisé. Le seul moyen de retrouver l’accès est de supprimer toutes les données et de recommencer. Si vous avez une sauvegarde, vous pourrez ensuite la restaurer.",
    biometricsHint:
      "Vous pouvez encore déverrouiller sans le code. Commencez par là, puis faites une sauvegarde dans Réglages.",
    ownerPrompt: "Confirmez que ce téléphone est le vôtre",
    ownerFailed:
      "Pour supprimer toutes les données, confirmez d’abord que ce téléphone est le vôtre. Rien n’a été supprimé.",
  },
  deletion: {
    action: "Supprimer toutes les données",
    firstTitle: "Supprimer toutes les données ?",
    firstMessage:
      "Toutes les entrées, toutes les listes et tous les réglages de Linen seront effacés de ce téléphone, ainsi que le code. Les sauvegardes enregistrées ailleurs sont conservées, et l’adhésion n’est pas résiliée.",
    finalTitle: "Cette action est irréversible",
    finalMessage:
      "Linen ne garde aucune autre copie. Sans sauvegarde, rien ne pourra être récupéré.",
    acknowledgement: "Je comprends que c’est définitif",
    confirm: "Tout supprimer",
  },
  setup: {
    skip: "Passer",
    notNow: "Plus tard",
    chooseTitle: "Choisissez un code",
    changeTitle: "Nouveau code",
    chooseHint:
      "Il ne peut pas être récupéré. En cas d’oubli, il faudra supprimer toutes les données pour retrouver l’accès.",
    confirmTitle: "Saisissez-le à nouveau",
    confirmHint: "Saisissez le même code une seconde fois, pour éviter toute erreur.",
    startOver: "Recommencer",
    mismatch: "Les codes sont différents. Choisissez-en un et saisissez-le deux fois.",
    lengthLabel: "Longueur du code",
    length: { one: "%{count} chiffre", other: "%{count} chiffres" },
    biometricsMessage:
      "Votre code est défini et fonctionne toujours. Toute personne dont l’empreinte ou le visage est enregistré sur ce téléphone pourrait aussi déverrouiller Linen.",
  },
  offer: {
    title: "Gardez cela pour vous",
    description: "Avec un code, personne d’autre ne peut ouvrir Linen.",
    action: "Définir un code",
  },
  settings: {
    title: "Confidentialité",
    appLock: "Verrouillage de l’app",
    lockAfter: "Verrouiller",
    changePasscode: "Modifier le code",
    passcodeChanged: "Votre code a été modifié.",
    delay: {
      "0s": "Immédiatement",
      "30s": "Après 30 secondes",
      "60s": "Après 1 minute",
      "300s": "Après 5 minutes",
    },
  },
};
