import { formatRecordKey } from '@/domain/records/changes';

/** The server's sync rules in memory, as a `SyncTransport`. */
export function createMemorySyncServer(pageSize = 500) {
  const records = new Map();
  const acceptedWrites = [];
  return {
    acceptedWrites,
    listVersions: () => [...records.values()].map(({ version }) => version),

    async push(versions) {
      return versions.flatMap((version) => {
        const stored = records.get(formatRecordKey(version))?.version;
        if (stored && stored.updatedAt >= version.updatedAt) return [stored];
        records.set(formatRecordKey(version), { version, revision: acceptedWrites.push(version) });
        return [];
      });
    },

    async pull(cursor) {
      const changes = [...records.values()]
        .filter(({ revision }) => revision > cursor)
        .sort((first, second) => first.revision - second.revision);
      const page = changes.slice(0, pageSize);
      return {
        versions: page.map(({ version }) => version),
        cursor: page.at(-1)?.revision ?? cursor,
        hasMore: changes.length > pageSize,
      };
    },
  };
}
