import { z } from 'zod';

export const fetchCommunityUrl = async http =>
  (await http.post('/community/sso', {}, z.object({ url: z.string() }))).url;
