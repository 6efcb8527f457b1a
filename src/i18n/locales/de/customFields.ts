import type { Messages } from "../../messages";

export const customFields: Messages["customFields"] = {
  add: "Feld hinzufügen",
  newTitle: "Neues Feld",
  editTitle: "Feld bearbeiten",
  emptyTitle: "Halte fest, was dir wichtig ist",
  emptyMessage:
    "Füge ein Feld für Text, eine Zahl oder Ja/Nein hinzu, und es erscheint in jedem Eintrag.",
  membersOnly:
    "Neue Felder und neue Werte gibt es mit der Mitgliedschaft. Du kannst weiterhin vorhandene Werte bearbeiten und Felder umbenennen oder löschen.",
  seeMembership: "Mitgliedschaft ansehen",
  suggestions: { bool: "Date-Abend", text: "Initiative von", number: "Stunden Schlaf" },
  typeLabel: "Typ",
  types: { text: "Text", number: "Zahl", bool: "Ja/Nein" },
  typeHint: "Der Typ lässt sich später nicht ändern.",
  changeSign: "Plus oder minus: %{name}",
  delete: "Feld löschen",
  deleteTitle: "„%{name}“ löschen?",
  deleteUnused: "Kein Eintrag hat einen Wert in diesem Feld.",
  deleteUsed: {
    one: "%{count} Eintrag verliert seinen Wert in diesem Feld. Das lässt sich nicht rückgängig machen.",
    other:
      "%{count} Einträge verlieren ihren Wert in diesem Feld. Das lässt sich nicht rückgängig machen.",
  },
};
