import type { Messages } from "../../messages";

export const customFields: Messages["customFields"] = {
  add: "Ajouter un champ",
  newTitle: "Nouveau champ",
  editTitle: "Modifier le champ",
  emptyTitle: "Notez ce qui compte pour vous",
  emptyMessage: "Ajoutez un champ texte, nombre ou oui/non : il apparaîtra dans chaque entrée.",
  membersOnly:
    "Les nouveaux champs et les nouvelles valeurs sont réservés aux membres. Vous pouvez toujours modifier vos valeurs, et renommer ou supprimer un champ.",
  seeMembership: "Découvrir l’adhésion",
  suggestions: { bool: "Soirée à deux", text: "À l’initiative de", number: "Heures de sommeil" },
  typeLabel: "Type",
  types: { text: "Texte", number: "Nombre", bool: "Oui/non" },
  typeHint: "Le type ne pourra plus être modifié.",
  changeSign: "Plus ou moins : %{name}",
  delete: "Supprimer le champ",
  deleteTitle: "Supprimer « %{name} » ?",
  deleteUnused: "Aucune entrée n’a de valeur dans ce champ.",
  deleteUsed: {
    one: "%{count} entrée perdra sa valeur dans ce champ. Cette action est irréversible.",
    other: "%{count} entrées perdront leur valeur dans ce champ. Cette action est irréversible.",
  },
};
