import * as z from 'zod';

/** For an IKEv2 VPN without a shared secret. It goes to Android, never to the server. */
export const vpnLoginSchema = z.object({
  username: z.string().trim().min(1, 'Enter your VPN user name'),
  password: z.string().min(1, 'Enter your VPN password'),
});
export type VpnLogin = z.infer<typeof vpnLoginSchema>;
