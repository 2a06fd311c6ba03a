import { type ApiClient, unwrapResponse } from './client';
import type { Schemas } from './types';

export async function updateProfile(client: ApiClient, body: Schemas['ProfileUpdate']) {
  await client.PATCH('/me', { body });
}

export async function setProfilePhoto(client: ApiClient, body: Schemas['ProfilePhotoUpdate']) {
  await client.PUT('/me/photo', { body });
}

export async function changePassword(client: ApiClient, body: Schemas['PasswordChange']) {
  await client.PUT('/auth/password', { body });
}

export async function requestPasswordReset(client: ApiClient, body: Schemas['ResetRequest']) {
  return unwrapResponse(await client.POST('/auth/reset', { body }));
}
