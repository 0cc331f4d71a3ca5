export const biometrics = {
  prompt: "Unlock Waymark",
  welcomeBack: "Welcome back",
  lockedTitle: "Waymark is locked",
  lockedText: "Use your face or fingerprint to open it.",
  unlock: "Unlock",
  useCode: "Use my privacy code",
  tryAgain: "Try biometrics again",
  offerTitle: "Turn on biometric sign-in?",
  offerText:
    "Waymark will ask for your face or fingerprint when it opens, and after five minutes away.",
  sharedPhoneWarning: "Anyone whose face or fingerprint is saved on this phone can unlock it.",
  turnOn: "Turn on",
  notNow: "Not now",
  setting: "Biometric sign-in",
  availability: {
    available: "Unlock with your face or fingerprint.",
    notEnrolled: "First add a face or fingerprint in your phone’s settings.",
    denied: "Waymark isn’t allowed to use biometrics. Allow it in your phone’s settings.",
  },
  results: {
    success: "Biometric sign-in is on.",
    failed: "That wasn’t recognised, so biometric sign-in is still off.",
    denied: "Permission was refused, so biometric sign-in is off.",
  },
};
