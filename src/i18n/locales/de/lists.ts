import type { Messages } from "../../messages";

export const lists: Messages["lists"] = {
  editItem: {
    partner: "Partner bearbeiten",
    place: "Ort bearbeiten",
    clothing: "Kleidung bearbeiten",
    prop: "Accessoire bearbeiten",
    pose: "Stellung bearbeiten",
  },
  emptyTitle: {
    partner: "Noch keine Partner",
    place: "Noch keine Orte",
    clothing: "Noch keine Kleidung",
    prop: "Noch keine Accessoires",
    pose: "Noch keine Stellungen",
  },
  emptyMessage: "Was du hier hinzufügst, wählst du in einem Eintrag mit einem Tippen aus.",
  archivedSection: "Archiviert",
  addFirst: "Jetzt hinzufügen",
  color: "Farbe",
  colorNames: {
    rose: "Rosé",
    orange: "Orange",
    gold: "Gold",
    green: "Grün",
    teal: "Petrol",
    blue: "Blau",
    violet: "Violett",
    pink: "Pink",
  },
  emoji: "Emoji",
  otherEmoji: "Anderes Emoji",
  emojiField: "Ein Emoji von deiner Tastatur",
  invalidEmoji: "Gib ein einzelnes Emoji ein oder lass das Feld leer.",
  renameHint: {
    one: "Ein neuer Name erscheint auch in %{count} zugehörigen Eintrag.",
    other: "Ein neuer Name erscheint auch in allen %{count} zugehörigen Einträgen.",
  },
  archive: "Archivieren",
  unarchiveNamed: "%{name} reaktivieren",
  rename: "Umbenennen",
  deleteTitle: "„%{name}“ löschen?",
  deleteMessage:
    "Kein Eintrag verwendet dieses Element. Das Löschen lässt sich nicht rückgängig machen.",
  inUseTitle: {
    one: "„%{name}“ steht in %{count} Eintrag",
    other: "„%{name}“ steht in %{count} Einträgen",
  },
  inUseMessage:
    "Solange Einträge dieses Element verwenden, lässt es sich nicht löschen. Wenn du es archivierst, bleibt es in alten Einträgen und wird für neue ausgeblendet.",
  inUseArchivedMessage:
    "Solange Einträge dieses Element verwenden, lässt es sich nicht löschen. Es ist archiviert und wird für neue Einträge nicht angeboten.",
  renameInstead: "Soll der Name verschwinden? Umbenennen ändert ihn in jedem Eintrag.",
};
