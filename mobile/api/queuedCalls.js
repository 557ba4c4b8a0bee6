import { request } from './signedRequest';

// Only a record with an id counts as accepted: anything else did not come from our server.
const isOurs = ({ data }) => typeof data?.id === 'string' && Boolean(data.leak_id ?? data.building_id);

export function postWrite(account, { client_id, action, leak_id, body, photos }) {
  const url = action === 'report' ? '/leaks' : `/leaks/${leak_id}/${action}`;
  const named = action === 'repair' && { photo_ids: photos.map((photo) => photo.id) };
  return request(account, { method: 'POST', url, data: { ...body, ...named, client_id }, isOurs });
}

export function postPhoto(account, leakId, photo, filePart, timeout) {
  const data = new FormData();
  for (const field of ['client_id', 'kind', 'taken_at']) data.append(field, photo[field]);
  data.append('file', filePart);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return request(account, { method: 'POST', url: `/leaks/${leakId}/photos`, data, headers, timeout, isOurs });
}

/** The server's copy of a queued photo, if it has one. */
export async function findUploadedPhoto(account, leakId, { client_id }) {
  const { photos } = await request(account, { url: `/leaks/${leakId}`, isOurs });
  return photos.find((photo) => photo.client_id === client_id);
}
