export const legal = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "Disclaimer",
    adultsTitle: "For adults",
    adultsText: "You must be 18 or older to use Linen.",
    personalTitle: "For personal records",
    personalText: "Linen keeps your own notes. Its figures only describe what you entered.",
    medicalTitle: "No medical advice",
    medicalText:
      "Nothing in Linen is advice, a diagnosis or a way to prevent anything. Take health questions to a qualified professional.",
    careTitle: "Use it with care",
    careText:
      "Put health, safety and mutual consent first, and respect the privacy of anyone you write about.",
  },
  privacy: {
    title: "Privacy",
    localTitle: "Everything stays on this phone",
    localText:
      "Linen has no account, server, advertising or analytics. What you enter is encrypted on this phone and left out of cloud backups. We never receive it.",
    healthTitle: "Health data",
    healthText:
      "If you allow it, Linen reads heart rate and active energy for a time that you choose, and only when you ask. It keeps the summary with your entry. It never writes to your health store or shares what it reads.",
    purchasesTitle: "Purchases",
    purchasesText:
      "Apple or Google handles payment. Linen keeps only which membership you have and when it was last checked.",
    sharingTitle: "What you choose to send",
    sharingText:
      "Exports and backups go where you send them. Feedback mail contains what you write, plus the app and system version.",
    deletionTitle: "Deleting",
    deletionText:
      "Delete all data removes everything that Linen holds on this phone, along with its key. Files that you exported earlier are not affected.",
  },
  terms: {
    title: "Terms",
    useTitle: "Using Linen",
    useText:
      "Linen is licensed for personal use by adults and is provided as it is. Your rights under consumer law are not affected.",
    dataTitle: "Your records are yours",
    dataText:
      "They exist on this phone only. We can’t recover a lost phone, passcode or backup password, so keep a backup.",
    renewalTitle: "Renewal",
    renewalText:
      "Monthly and yearly memberships are charged to your store account and renew at the price shown, unless you cancel at least 24 hours before the period ends. The one-time purchase never renews.",
    cancellationTitle: "Cancelling and refunds",
    cancellationText:
      "Cancel in your store account at any time. Apple or Google handles refunds. When a membership ends, you keep every record and can still add, edit and export.",
  },
};
