import { z } from 'zod';

export const anonymousAccountResponseSchema = z
  .object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'AnonymousAccountResponse' });

export const refreshRequestSchema = z
  .object({ refreshToken: z.string() })
  .meta({ id: 'RefreshRequest' });

export const refreshResponseSchema = z
  .object({ userId: z.string(), accessToken: z.string() })
  .meta({ id: 'RefreshResponse' });

export type AnonymousAccountResponse = z.infer<typeof anonymousAccountResponseSchema>;
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;
