export const nfc = {} as const;
