export const auth = {
  tagline: 'Sign in to take attendance on your bus',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  passwordHelp: 'Forgot your password? Ask your admin.',
  offline: 'No connection — sign-in needs internet',
  waitingScans_one:
    '{{count}} scan is waiting on this phone. Sign in to send it.',
  waitingScans_other:
    '{{count, number}} scans are waiting on this phone. Sign in to send them.',
  passwordRequired: 'Enter your password',
} as const;
