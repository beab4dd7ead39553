// expo-crypto calls the same function, but would add its AES code to the web bundle.
export const createId = (): string => crypto.randomUUID();
