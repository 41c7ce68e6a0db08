export default {
  landingPage: {
    title: "Locum shifts",
    postingTitle: "Fill your rota",
    postingText: "Post a shift and reach the locums it suits",
    openApp: "Open Aflos",
  },
  errorPage: {
    notFound: "Page not found",
    checkLink: "The link may be incomplete or out of date.",
    failed: "That did not work",
    home: "Go to Aflos",
  },
  pageForm: { email: "E-mail address", showPassword: "Show password", signIn: "Sign in" },
  signUpPage: {
    title: "Create an account",
    lead: "One account for the app and the web.",
    submit: "Create account",
    hasAccount: "Already have an account?",
    codeLead: "We sent an e-mail to {{email}}. Enter its code to finish your account.",
    confirm: "Confirm e-mail address",
    doneTitle: "Welcome, {{displayName}}",
    doneText: "Your account is ready. Sign in to get started.",
  },
  passwordResetPage: {
    title: "Reset your password",
    lead: "Enter the e-mail address of your account, and we'll send you a code.",
    submit: "Send code",
    backToSignIn: "Back to sign-in",
    codeLead: "We sent an e-mail to {{email}}. Enter its code and choose a new password.",
    confirm: "Save new password",
    doneTitle: "Password changed",
    doneText: "You are signed out on all your devices. Sign in with your new password.",
  },
  codePage: {
    title: "Check your e-mail",
    code: "Code",
    codeHint:
      "{{length}} digits, valid for {{minutes}} minutes. No e-mail? Look in your spam folder.",
    resend: "Send a new code",
    resent: "We sent a new e-mail. Only the newest code works.",
    otherAddress: "Use another e-mail address",
    pending: "We already sent an e-mail to {{email}}.",
    enterCode: "Enter the code",
    endedTitle: "No code is waiting",
    endedText: "This step was already completed, has expired, or was started in another browser.",
    startAgain: "Start again",
  },
  verificationMail: {
    codeUse: "It is valid for {{minutes}} minutes. Never share it: Aflos will not ask you for it.",
    footer: "Wasn't this you? Then you can ignore this e-mail; nothing changes.",
    signUp: {
      subject: "Confirm your e-mail address for Aflos",
      heading: "Confirm your e-mail address",
      text: "Enter this code on the page where you are creating your account.",
      noCode: {
        subject: "You already have an Aflos account",
        text: "You tried to create an account, but this address already has one, so you need no code. Sign in, or choose a new password if you have forgotten it.",
        action: "Reset your password",
      },
    },
    passwordReset: {
      subject: "Reset your Aflos password",
      heading: "Reset your password",
      text: "Enter this code on the page where you asked for it, and choose a new password.",
      noCode: {
        subject: "This address has no Aflos account",
        text: "You asked to reset a password, but there is no account for this address. Try another address that you use, or create an account.",
        action: "Create an account",
      },
    },
  },
  privacyPage: {
    link: "Privacy",
    title: "What we store, and why",
    lead: "Aflos keeps what it needs to bring locums and clients together. There are no adverts and no tracking.",
    account: {
      title: "Your account",
      text: "Your name, e-mail address, roles and language, to sign you in and write to you. Your password is stored in a form that can't be read back. Other users see your name, never your e-mail address. A sign-up that is not confirmed is removed after a day.",
    },
    profile: {
      title: "Your profile",
      text: "Your practice name shows on your postings. A BIG number is optional, and shows to clients you respond to. A phone number is optional, and shows to the other side only during a booking.",
    },
    home: {
      title: "Your home and wishes",
      text: "These decide which vacancies you see and are alerted to. Clients never see your home, your distance or your wishes. The app reads your location only when you ask it to.",
    },
    activity: {
      title: "Postings, responses and messages",
      text: "Signed-in users can see a posting. Responses and messages are between the locum and the client. If you turn on a calendar link, anyone you give that link can see your booked shifts.",
    },
    alerts: {
      title: "Notifications",
      text: "We record which alerts you were sent, so that you get none twice. For push we store an address for your device; notifications travel through Apple or Google. They never contain the text of a chat message.",
    },
    safety: {
      title: "Safety",
      text: "We store who you have blocked and what you report; a report goes to the people who run Aflos. Wrong passwords and codes are counted for up to a day, without storing your IP address in readable form.",
    },
    technical: {
      title: "Cookies and crash reports",
      text: "These pages use cookies only to protect their forms. The app keeps your latest lists on your device until you sign out. If the phone app crashes, Firebase Crashlytics (Google) gets the error, technical details of the device and your account number.",
    },
    control: {
      title: "Download or delete your data",
      text: "In the app, open Profile, then Password and privacy. Deleting your account removes your profile, wishes and devices at once. Your messages, responses and closed postings stay for the other side, from “Deleted user”.",
    },
    contact: {
      title: "Questions about your data",
      text: "Write to the people who run Aflos: {{address}}.",
    },
  },
  validation: {
    codeFormat: "Enter the {{length}} digits from the e-mail.",
    codeWrong: "This code is not right. Use the one in the newest e-mail.",
    codeExpired: "This code is no longer valid. Ask for a new one below.",
    emailRefused: "We could not deliver e-mail to this address. Check it for typing errors.",
  },
  errors: {
    form_expired: "This form has expired, or your browser blocks cookies. Try again.",
    mail_not_sent: "We could not send the e-mail just now. Try again in a moment.",
  },
};
