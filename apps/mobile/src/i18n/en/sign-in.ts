export const signIn = {
  headline: 'Every deal, on record',
  tagline:
    'Write it down in seconds, even with no signal, and send it to both parties on WhatsApp.',
  unreachable: "Can't reach sign-in, try again",
  email: {
    title: 'Sign in',
    lead: "New or returning, we'll e-mail you a code.",
    label: 'E-mail',
    placeholder: 'name@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    lead: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: '6-digit code',
    submit: 'Sign in',
    resend: 'Send again',
    resendIn: 'Send again in {{seconds}} s',
    resent: 'A new code is on its way',
    changeEmail: 'Change e-mail',
  },
  social: {
    or: 'or',
    google: 'Continue with Google',
    apple: 'Continue with Apple',
    failed: "Sign-in didn't finish",
    failedHint: 'Try again, or sign in with a code by e-mail.',
    back: 'Back to sign-in',
  },
} as const;
