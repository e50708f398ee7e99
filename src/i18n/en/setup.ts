export const setup = {
  staleData: {
    offline: 'Offline. This may be out of date.',
    refreshFailed: 'Could not refresh. This may be out of date.',
  },
} as const;
