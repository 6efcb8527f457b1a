export { DisclaimerScreen, PrivacyScreen, TermsScreen } from "./LegalScreens";
export { LegalSheet } from "./LegalSheet";
