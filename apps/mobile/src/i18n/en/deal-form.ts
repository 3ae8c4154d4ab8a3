export const dealForm = {} as const;
