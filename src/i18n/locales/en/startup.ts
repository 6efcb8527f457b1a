export const startup = {
  failedTitle: "Linen couldn’t open",
  failedMessage: "Nothing has been deleted. Make sure the phone is unlocked, then try again.",
  diskFullMessage:
    "This phone is out of storage. Nothing has been deleted. Free up some space and try again.",
  newerMessage: "Your data was saved by a newer version of Linen. Update the app to open it.",
  unreadableTitle: "Your data can’t be read",
  unreadableMessage:
    "The file is damaged, or its key is no longer on this phone. Restart the phone and try again. If that doesn’t help, you can start over and restore a backup.",
  erase: "Erase and start over",
  eraseTitle: "Erase everything?",
  eraseMessage: "All of Linen’s data on this phone will be deleted. This can’t be undone.",
  eraseConfirm: "Erase everything",
  crashTitle: "Something went wrong",
  crashMessage: "Everything you saved is still there.",
};
