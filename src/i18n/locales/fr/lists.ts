import type { Messages } from "../../messages";

export const lists: Messages["lists"] = {
  editItem: {
    partner: "Modifier la personne",
    place: "Modifier le lieu",
    clothing: "Modifier la tenue",
    prop: "Modifier l’accessoire",
    pose: "Modifier la position",
  },
  emptyTitle: {
    partner: "Pas encore de partenaire",
    place: "Pas encore de lieu",
    clothing: "Pas encore de tenue",
    prop: "Pas encore d’accessoire",
    pose: "Pas encore de position",
  },
  emptyMessage: "Ce que vous ajoutez ici sera à portée de doigt quand vous écrirez une entrée.",
  archivedSection: "Archivés",
  addFirst: "Commencer la liste",
  color: "Couleur",
  colorNames: {
    rose: "Framboise",
    orange: "Orange",
    gold: "Or",
    green: "Vert",
    teal: "Turquoise",
    blue: "Bleu",
    violet: "Violet",
    pink: "Rose",
  },
  emoji: "Emoji",
  otherEmoji: "Autre emoji",
  emojiField: "Un emoji de votre clavier",
  invalidEmoji: "Saisissez un seul emoji ou laissez ce champ vide.",
  renameHint: {
    one: "Le nouveau nom apparaîtra aussi dans %{count} entrée qui l’utilise.",
    other: "Le nouveau nom apparaîtra aussi dans les %{count} entrées qui l’utilisent.",
  },
  archive: "Archiver",
  unarchiveNamed: "Désarchiver %{name}",
  rename: "Renommer",
  deleteTitle: "Supprimer « %{name} » ?",
  deleteMessage: "Cet élément ne figure dans aucune entrée. Cette action est irréversible.",
  inUseTitle: {
    one: "« %{name} » figure dans %{count} entrée",
    other: "« %{name} » figure dans %{count} entrées",
  },
  inUseMessage:
    "Cet élément ne peut pas être supprimé tant qu’il figure dans des entrées. Archivez-le pour le garder dans les anciennes et le masquer pour les nouvelles.",
  inUseArchivedMessage:
    "Cet élément ne peut pas être supprimé tant qu’il figure dans des entrées. Il est archivé et n’est donc pas proposé pour les nouvelles.",
  renameInstead: "Vous ne voulez plus voir ce nom ? Renommer le change dans toutes les entrées.",
};
