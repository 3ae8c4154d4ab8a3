import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Keeps one kind of the provider's records, such as its sessions, until the process ends. */
export function createOidcStore(): Adapter {
  const records = new Map<string, AdapterPayload>();
  const findBy = (field: 'uid' | 'userCode', value: string): Promise<AdapterPayload | undefined> =>
    Promise.resolve([...records.values()].find((record) => record[field] === value));

  return {
    find: (id) => Promise.resolve(records.get(id)),
    findByUid: (uid) => findBy('uid', uid),
    findByUserCode: (userCode) => findBy('userCode', userCode),
    upsert(id, record) {
      records.set(id, record);
      return Promise.resolve();
    },
    consume(id) {
      records.set(id, { ...records.get(id), consumed: true });
      return Promise.resolve();
    },
    destroy(id) {
      records.delete(id);
      return Promise.resolve();
    },
    revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id);
      return Promise.resolve();
    },
  };
}
