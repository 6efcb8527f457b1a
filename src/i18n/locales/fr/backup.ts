import type { Messages } from "../../messages";

export const backup: Messages["backup"] = {
  summary: {
    title: {
      one: "%{count} entrée, sur ce téléphone uniquement",
      other: "%{count} entrées, sur ce téléphone uniquement",
    },
    emptyTitle: "Aucune entrée sur ce téléphone",
    message:
      "Votre journal est chiffré et exclu des sauvegardes dans le cloud. Faites une sauvegarde avant de changer de téléphone.",
    neverExported: "Pas encore exporté",
    exported: "Exporté le %{date}",
    recordsSince: { one: "%{count} entrée depuis", other: "%{count} entrées depuis" },
  },
  export: {
    backUp: "Sauvegarde avec mot de passe",
    plainSection: "Exporter sans mot de passe",
    json: "Exporter en JSON",
    csv: "Exporter pour un tableur",
    csvValue: "CSV",
    preparing: "Préparation de votre fichier",
    shared: "Le fichier a été transmis à l’app choisie. Vérifiez qu’il est bien arrivé.",
    failed:
      "Impossible de créer ou de partager le fichier. Votre journal n’a pas changé. Veuillez réessayer.",
    tooLarge:
      "Ce fichier dépasserait %{maxMegabytes} Mo, le maximum que Linen peut restaurer. Il n’a donc pas été créé. L’export pour tableur reste possible.",
  },
  password: {
    label: "Mot de passe",
    repeatLabel: "Confirmez le mot de passe",
    warning:
      "Ce mot de passe ne peut pas être récupéré. Sans lui, personne ne peut ouvrir la sauvegarde, pas même vous.",
    create: "Créer la sauvegarde",
    tooShort: "Utilisez au moins %{min} caractères.",
    reserved:
      "Un mot de passe ne peut pas commencer par x' et finir par '. Choisissez-en un autre.",
    mismatch: "Les mots de passe sont différents.",
    enterTitle: "Saisissez le mot de passe",
    enterMessage:
      "Utilisez celui que vous avez choisi pour cette sauvegarde. Ce n’est pas votre code.",
    open: "Ouvrir la sauvegarde",
    wrong:
      "Ce mot de passe n’ouvre pas ce fichier. Si c’est bien le bon, le fichier est endommagé ou n’est pas une sauvegarde Linen.",
  },
  reminder: {
    title: "Et si vous sauvegardiez ?",
    description: {
      one: "%{count} entrée n’a pas encore été exportée de ce téléphone.",
      other: "%{count} entrées n’ont pas encore été exportées de ce téléphone.",
    },
    action: "Sauvegarder",
    dismiss: "Plus tard",
  },
  import: {
    title: "Importer",
    open: "Restaurer ou importer un fichier",
    heading: "Retrouvez votre journal",
    message: "Vous verrez le contenu du fichier avant tout ajout.",
    backupTitle: "Une sauvegarde Linen",
    backupDescription: "Avec le mot de passe que vous avez choisi",
    jsonTitle: "Un export JSON",
    jsonDescription: "Entrées, listes et champs personnalisés",
    csvTitle: "Une feuille de calcul",
    csvDescription: "Issue de Linen ou tenue à la main, au format CSV UTF-8",
    choose: "Choisir un fichier",
    chooseAnother: "Choisir un autre fichier",
    onlyAdds: "Ce qui est déjà dans votre journal ne change pas.",
    reading: "Lecture du fichier",
    comparing: "Comparaison avec votre journal",
    writing: "Ajout à votre journal",
    doneTitle: { one: "%{count} entrée ajoutée", other: "%{count} entrées ajoutées" },
    doneListsTitle: "Vos listes sont à jour",
    doneMessage: "Rien d’autre n’a changé dans votre journal.",
  },
  fileErrors: {
    title: "Impossible d’importer ce fichier",
    unchanged: "Votre journal n’a pas changé.",
    tooLarge: "Il dépasse %{maxMegabytes} Mo, le maximum que Linen peut lire.",
    empty: "Il ne contient aucune entrée.",
    notUtf8:
      "Son texte n’est pas en UTF-8. Ouvrez-le dans votre tableur et enregistrez-le au format CSV UTF-8.",
    foreign:
      "Ce n’est ni un export Linen ni une sauvegarde complète. S’il s’agit d’une feuille de calcul, enregistrez-la au format CSV UTF-8.",
    damaged: "Il est endommagé ou incomplet. Essayez une autre copie.",
    newerVersion:
      "Il provient d’une version plus récente de Linen. Mettez l’app à jour, puis réessayez.",
    noTable:
      "Il ne contient aucun tableau avec des dates. S’il s’agit d’une feuille de calcul, ajoutez une colonne Date et enregistrez-la au format CSV UTF-8.",
    tooManyColumns:
      "Il a plus de %{maxColumns} colonnes. Retirez celles dont vous n’avez pas besoin.",
    unclosedQuote:
      "Un guillemet est mal placé à la ligne %{row}, ou le fichier est coupé à cet endroit. Corrigez cette ligne et enregistrez de nouveau le fichier.",
    unreadable:
      "Impossible de l’ouvrir. S’il est dans le cloud, téléchargez-le d’abord sur ce téléphone.",
  },
  preview: {
    title: { one: "%{count} entrée à ajouter", other: "%{count} entrées à ajouter" },
    emptyTitle: "Aucune entrée à ajouter",
    needsDateTitle: "Choisissez la colonne de la date",
    needsAnswerTitle: "Votre réponse est nécessaire",
    openQuestions: {
      one: "%{count} question avant d’importer",
      other: "%{count} questions avant d’importer",
    },
    ready: "Tout est prêt pour l’import",
    nothingNew: "Ce fichier n’a rien de nouveau pour votre journal",
    present: "Déjà dans votre journal",
    differing: {
      one: "%{count} diffère du fichier. Votre version est conservée.",
      other: "%{count} diffèrent du fichier. Vos versions sont conservées.",
    },
    newEntries: "Nouveau dans vos listes",
    customField: "Champ personnalisé",
    unreadable: "Lignes illisibles",
    unreadableHint:
      "Elles sont ignorées. Corrigez-les et importez de nouveau le fichier : rien n’est ajouté deux fois.",
    firstRecord: "Première entrée",
    confirm: { one: "Importer %{count} entrée", other: "Importer %{count} entrées" },
    confirmLists: "Importer les listes",
  },
  questions: {
    dateOrder: "À quelle date correspond %{example} ?",
    durationFormat: "À quelle durée correspond %{example} ?",
    time: "Quelle heure indiquer ?",
    durationMin: "Quelle durée indiquer ?",
    protection: "Quelle protection indiquer ?",
    missing: {
      one: "Le fichier ne le précise pas pour %{count} entrée.",
      other: "Le fichier ne le précise pas pour %{count} entrées.",
    },
  },
  columns: {
    title: "Colonnes",
    usedCount: "%{used} sur %{total}",
    ignoredNames: "Hors import : %{names}",
    untitled: "Colonne %{number}",
    hint: "Choisissez une colonne pour changer la façon de l’importer.",
    choose: "Importer « %{name} » comme",
    needsDate: "Linen doit savoir quelle colonne contient la date.",
    chooseDate: "Choisir la colonne",
    end: "Heure de fin",
    ignored: "Non importée",
  },
  rowErrors: {
    row: "Ligne %{number}",
    record: "Entrée %{number}",
    value: "%{field} : %{value}",
    date: "Saisissez une date qui existe, comme 2025-03-24.",
    time: "Saisissez une heure comme 21:30 ou 9:30 PM.",
    missingMeridiem:
      "Impossible de savoir si le début et la fin sont avant ou après midi. Écrivez-les au format 24 heures, comme 09:30 et 21:30.",
    rating: "Saisissez une évaluation de 1 à 5, sans décimale.",
    protection: "Saisissez l’une de ces valeurs : %{names}.",
    notesTooLong: "Les notes sont limitées à %{max} caractères.",
    nameTooLong: "Un nom est limité à %{max} caractères.",
    notBool: "Saisissez oui ou non.",
    extraCells:
      "Elle a plus de cellules qu’il n’y a de colonnes. Mettez entre guillemets le texte qui contient des virgules.",
    incomplete: "Le fichier s’arrête au milieu de cette ligne.",
    invalidValue: "Cette valeur est absente ou non valide.",
    unknownReference: "Elle renvoie à un élément de liste ou à un champ absent du fichier.",
    duplicateId: "Une entrée précédente du fichier a le même identifiant.",
  },
};
