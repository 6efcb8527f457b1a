export const onboarding = {
  title: "Your moments, kept private.",
  introduction:
    "Linen is a diary of your intimate life. It is for adults, and it gives no medical advice.",
  localTitle: "Stays on this phone",
  localDescription: "No account and no cloud. Make a backup before you change phones.",
  careTitle: "Care comes first",
  careDescription: "Health, safety and mutual consent",
  ageConfirmation: "I am 18 or older",
  readDisclaimer: "Read the disclaimer",
};
