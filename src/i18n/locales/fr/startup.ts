import type { Messages } from "../../messages";

export const startup: Messages["startup"] = {
  failedTitle: "Linen n’a pas pu s’ouvrir",
  failedMessage:
    "Rien n’a été supprimé. Vérifiez que le téléphone est déverrouillé, puis réessayez.",
  diskFullMessage:
    "Le stockage de ce téléphone est plein. Rien n’a été supprimé. Libérez de l’espace et réessayez.",
  newerMessage:
    "Vos données ont été enregistrées par une version plus récente de Linen. Mettez l’app à jour pour les ouvrir.",
  unreadableTitle: "Impossible de lire vos données",
  unreadableMessage:
    "Le fichier est endommagé, ou sa clé de chiffrement n’est plus sur ce téléphone. Redémarrez le téléphone et réessayez. Si cela ne suffit pas, vous pouvez recommencer et restaurer une sauvegarde.",
  erase: "Effacer et recommencer",
  eraseTitle: "Tout effacer ?",
  eraseMessage:
    "Toutes les données de Linen sur ce téléphone seront supprimées. Cette action est irréversible.",
  eraseConfirm: "Tout effacer",
  crashTitle: "Un problème est survenu",
  crashMessage: "Tout ce que vous avez enregistré est toujours là.",
};
