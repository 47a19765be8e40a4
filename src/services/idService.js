import { randomUUID } from 'expo-crypto';

export const idService = { createId: randomUUID };
