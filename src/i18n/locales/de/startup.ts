import type { Messages } from "../../messages";

export const startup: Messages["startup"] = {
  failedTitle: "Linen konnte nicht starten",
  failedMessage:
    "Nichts wurde gelöscht. Stelle sicher, dass das Gerät entsperrt ist, und versuche es erneut.",
  diskFullMessage:
    "Der Speicher dieses Geräts ist voll. Nichts wurde gelöscht. Gib Speicherplatz frei und versuche es erneut.",
  newerMessage:
    "Deine Daten wurden mit einer neueren Version von Linen gespeichert. Aktualisiere die App, um sie zu öffnen.",
  unreadableTitle: "Deine Daten sind nicht lesbar",
  unreadableMessage:
    "Die Datei ist beschädigt, oder ihr Schlüssel ist nicht mehr auf diesem Gerät. Starte das Gerät neu und versuche es erneut. Hilft das nicht, kannst du neu beginnen und ein Backup wiederherstellen.",
  erase: "Löschen und neu beginnen",
  eraseTitle: "Alles löschen?",
  eraseMessage:
    "Alle Daten von Linen auf diesem Gerät werden gelöscht. Das lässt sich nicht rückgängig machen.",
  eraseConfirm: "Alles löschen",
  crashTitle: "Etwas ist schief\u00adgelaufen",
  crashMessage: "Alles, was du gespeichert hast, ist noch da.",
};
