/** Every record of a collection, through the REST routes. `get` takes a path and gives the reply's body. */
export const listAll = async (get, collection) => {
  const records = [];
  for (let query = ''; query !== null;) {
    const { items, next } = await get(`/${collection}${query}`);
    records.push(...items);
    query = next && `?cursor=${encodeURIComponent(next)}`;
  }
  return records;
};

export const jpegOf = (bytes) => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.alloc(bytes, 7)]);

export const putPhoto = async ({ url }, { token }, mealId, body) => {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' };
  const response = await fetch(`${url}/media/meals/${mealId}/photo`, { method: 'PUT', headers, body });
  return { status: response.status, ...(await response.json()) };
};

export const downloadFile = async ({ url, call }, { token }, fileId) => {
  const { body } = await call('GET', `/media/files/${fileId}/url`, undefined, token);
  return body.url && Buffer.from(await (await fetch(url + body.url)).arrayBuffer());
};
