import { z } from 'zod';
import { textOrNull } from './query';

const signInSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: z.object({
    id: z.string(),
    username: z.string(),
    displayName: z.string(),
    roles: z.array(z.string()),
  }),
  store: z.object({
    id: z.string(),
    accountNumber: z.string(),
    name: z.string(),
    timeZone: z.string(),
    cutoffTime: textOrNull,
    deliveryDays: z.array(z.string()),
  }),
});

export const requestSignIn = (http, credentials) =>
  http.post('/auth/login', credentials, signInSchema);

export const refreshSignIn = (http, refreshToken) =>
  http.post('/auth/refresh', { refreshToken }, signInSchema);

export const revokeSignIn = (http, refreshToken) =>
  http.post('/auth/logout', { refreshToken });
