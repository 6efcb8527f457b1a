export const lock = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "Delete last digit",
    progress: "Digits entered: %{entered} of %{total}",
  },
  entry: {
    title: "Enter passcode",
    verificationTitle: "Confirm it’s you",
    verificationHint: "Enter your passcode to continue.",
    wrong: "Wrong passcode. Try again.",
    cooldown: "Too many attempts. Try again in %{time}",
    cooldownAnnouncement: {
      one: "Too many attempts. Try again in %{count} second.",
      other: "Too many attempts. Try again in %{count} seconds.",
    },
    delayed: "This phone may be out of storage. Keep Linen open: checking takes 30 seconds.",
    failed: "The passcode couldn’t be checked. Try again.",
    unreadableTitle: "The passcode can’t be checked",
    unreadableMessage:
      "This phone’s secure storage didn’t answer. Nothing has been deleted. Try again, or restart the phone.",
    missingTitle: "Linen can’t be unlocked",
    missingMessage:
      "The passcode is no longer in this phone’s secure storage. If restarting the phone doesn’t help, the only way back in is to delete all data. You can then restore a backup.",
  },
  biometrics: {
    face: {
      name: "Face recognition",
      use: "Use face recognition",
      offerTitle: "Unlock with a glance?",
    },
    fingerprint: {
      name: "Fingerprint",
      use: "Use fingerprint",
      offerTitle: "Unlock with a touch?",
    },
    unlockPrompt: "Unlock Linen",
    usePasscode: "Use passcode",
    changed: "The fingerprints or faces on this phone changed, so Linen stopped using them.",
    notRecognized: "You weren’t recognized, so this stays off. You can try again.",
  },
  forgot: {
    title: "Forgot passcode?",
    message:
      "The passcode can’t be recovered or reset. The only way back in is to delete all data and start again. If you have a backup, you can restore it afterwards.",
    biometricsHint:
      "You can still unlock without the passcode. Do that first, and make a backup in Settings.",
    ownerPrompt: "Confirm that this is your phone",
    ownerFailed: "To delete all data, first confirm that this is your phone. Nothing was deleted.",
  },
  deletion: {
    action: "Delete all data",
    firstTitle: "Delete all data?",
    firstMessage:
      "Every record, list and setting in Linen will be erased from this phone, along with the passcode. Backups that you saved elsewhere stay, and a membership isn’t cancelled.",
    finalTitle: "This can’t be undone",
    finalMessage: "Linen keeps no other copy. Without a backup, nothing can be brought back.",
    acknowledgement: "I understand that it’s permanent",
    confirm: "Delete everything",
  },
  setup: {
    skip: "Skip",
    notNow: "Not now",
    chooseTitle: "Choose a passcode",
    changeTitle: "New passcode",
    chooseHint:
      "It can’t be recovered. If you forget it, the only way back in is to delete all data.",
    confirmTitle: "Enter it again",
    confirmHint: "Type the same passcode once more, to be sure that you have it right.",
    startOver: "Start over",
    mismatch: "The passcodes didn’t match. Choose one and enter it twice.",
    lengthLabel: "Passcode length",
    length: { one: "%{count} digit", other: "%{count} digits" },
    biometricsMessage:
      "Your passcode is set, and it always works. Anyone whose fingerprint or face is saved on this phone could unlock Linen too.",
  },
  offer: {
    title: "Keep this to yourself",
    description: "With a passcode, only you can open Linen.",
    action: "Set a passcode",
  },
  settings: {
    title: "Privacy",
    appLock: "App lock",
    lockAfter: "Lock after",
    changePasscode: "Change passcode",
    passcodeChanged: "Your passcode has been changed.",
    delay: { "0s": "Immediately", "30s": "30 seconds", "60s": "1 minute", "300s": "5 minutes" },
  },
};
