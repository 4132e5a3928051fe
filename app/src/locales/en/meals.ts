export const meals = {} as const;
