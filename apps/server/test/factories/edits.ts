import { randomUUID } from 'node:crypto';
import type { EditSpec } from '@short-video/contract/edit-spec';
import { createApi, type SignedInUser, waitForRender } from '../../dev/signed-in-user';

/** Posts `editSpec` through the API, and returns the video after its render. */
export async function publishEdit(author: Pick<SignedInUser, 'serverUrl' | 'sessionToken'>, editSpec: EditSpec) {
  const api = createApi(author.serverUrl, author.sessionToken);
  const { id } = await api.createVideo({ id: randomUUID(), caption: '', editSpec });
  return waitForRender(api, id);
}
