import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

interface AppleTokenSettings {
  issuer: string;
  teamId: string;
  keyId: string;
  /** PKCS #8 PEM. */
  privateKey: string;
  servicesId: string;
  redirectUri: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const revocationTokenSchema = z.object({ clientId: z.string(), refreshToken: z.string() });

/** Apple requires an app to revoke a user's refresh token when the user deletes the account. */
export class AppleTokenClient {
  constructor(private readonly settings: AppleTokenSettings) {}

  async redeemCode(clientId: string, authorizationCode: string): Promise<string> {
    const response = await this.postForm('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code: authorizationCode,
      ...(clientId === this.settings.servicesId && { redirect_uri: this.settings.redirectUri }),
    });
    const refreshToken = tokenResponseSchema.parse(await response.json()).refresh_token;
    return JSON.stringify({ clientId, refreshToken });
  }

  async revokeToken(revocationToken: string): Promise<void> {
    const { clientId, refreshToken } = revocationTokenSchema.parse(JSON.parse(revocationToken));
    await this.postForm('/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async postForm(path: string, clientId: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(new URL(path, this.settings.issuer), {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: clientId,
        client_secret: await this.signClientSecret(clientId),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple ${path} returned status ${response.status}`);
    return response;
  }

  private async signClientSecret(clientId: string): Promise<string> {
    const { issuer, teamId, keyId, privateKey } = this.settings;
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(issuer)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
  }
}
