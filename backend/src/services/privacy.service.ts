import { Refusal, type SyncedRecord } from '@art-inventory/core';
import pLimit from 'p-limit';
import { listOrganisations } from '../models/organisations.model';
import { accountData, deleteAccounts, deleteOrganisation } from '../models/privacy.model';
import { recordsBetween } from '../models/records.model';
import { listMembers } from '../models/users.model';
import { idInKey, photoKey } from '../storage/keys';
import { writeZip } from '../storage/zipFile';
import type { Foundation } from './foundation';
import { findOrganisation } from './operator.service';
import type { PurgeService } from './purge.service';

type Progress = (line: string) => void;

const PAGE = 2000;

/** The operator's answers to requests for access and for erasure. */
export function createPrivacyService({ database, files }: Foundation, purge: PurgeService) {
  const db = database.unscoped;

  async function organisationNamed(nameOrId: string) {
    const organisation = await findOrganisation(db, nameOrId);
    if (!organisation) throw new Refusal('not_found', `No organisation is named "${nameOrId}".`);
    return organisation;
  }

  async function dataAbout(email: string) {
    const data = await accountData(db, { email });
    if (data.users.length + data.invitations.length > 0) return data;
    throw new Refusal('not_found', `Nothing is kept about ${email}.`);
  }

  /** A record that is edited meanwhile comes again in a later page, so none is missed. */
  async function* pagesOfRecords(orgId: string): AsyncIterable<SyncedRecord[]> {
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      const page = await database.inOrganisation(orgId, (tx) =>
        recordsBetween(tx, orgId, from, Number.MAX_SAFE_INTEGER, PAGE),
      );
      if (page.length > 0)
        yield page.map(({ json }) => JSON.parse(json) as SyncedRecord).filter(({ erased }) => !erased);
      after = page.at(-1)?.seq;
    }
  }

  async function removeAllFiles(orgId: string, progress: Progress): Promise<void> {
    const keys: string[] = [];
    for await (const key of files.list(`${orgId}/`)) keys.push(key);
    await pLimit(8).map(keys, (key, index) => {
      progress(`Erasing files: ${index + 1} of ${keys.length}`);
      return files.remove(key);
    });
  }

  return {
    /** Lots describe the organisation's clients, so a member's file only lists the ones that they made. */
    async exportUser(email: string, file: string): Promise<void> {
      const data = await dataAbout(email);
      const created: Pick<SyncedRecord, 'kind' | 'id' | 'createdAt'>[] = [];
      for (const user of data.users) {
        for await (const page of pagesOfRecords(user.orgId)) {
          const own = page.filter(({ ownerId }) => ownerId === user.id);
          created.push(...own.map(({ kind, id, createdAt }) => ({ kind, id, createdAt })));
        }
      }
      await writeZip(file, async (zip) => zip.addJson('user.json', { ...data, created }));
    },

    async exportOrganisation(nameOrId: string, file: string, progress: Progress): Promise<void> {
      const organisation = await organisationNamed(nameOrId);
      const orgId = organisation.id;
      await writeZip(file, async (zip) => {
        zip.addJson('organisation.json', { ...organisation, ...(await accountData(db, { orgId })) });
        let pages = 0;
        for await (const page of pagesOfRecords(orgId)) {
          zip.addJson(`records/${String(++pages).padStart(4, '0')}.json`, page);
          progress(`Saving records: page ${pages}`);
        }
        let photos = 0;
        for await (const key of files.list(`${orgId}/photos/`)) {
          const bytes = key === photoKey(orgId, idInKey(key)) && (await files.read(key));
          if (!bytes) continue;
          await zip.addPicture(`photos/${idInKey(key)}.jpg`, bytes);
          progress(`Saving photos: ${++photos}`);
        }
      });
    },

    /** Their lots stay with the organisation. Tells whether its members are left without an admin. */
    async eraseUser(email: string): Promise<{ leftWithoutAdmin: boolean }> {
      const { users } = await dataAbout(email);
      await db.transaction((tx) => deleteAccounts(tx, { email }));
      let leftWithoutAdmin = false;
      for (const { orgId } of users) {
        await purge.removeUnlistedExports(orgId);
        leftWithoutAdmin ||= !(await listMembers(db, orgId)).some(({ role }) => role === 'admin');
      }
      await database.scrub();
      return { leftWithoutAdmin };
    },

    /** The organisation's row goes late, so that an erasure that was cut short can be run again. */
    async eraseOrganisation(nameOrId: string, progress: Progress): Promise<void> {
      const { id: orgId } = await organisationNamed(nameOrId);
      await db.transaction((tx) => deleteAccounts(tx, { orgId }));
      await removeAllFiles(orgId, progress);
      await db.transaction((tx) => deleteOrganisation(tx, orgId));
      await removeAllFiles(orgId, progress);
      await database.scrub();
    },

    /** In one organisation or in all. Returns the number of records erased. */
    async eraseDeleted(nameOrId: string | undefined, progress: Progress): Promise<number> {
      const organisations =
        nameOrId === undefined ? await listOrganisations(db) : [await organisationNamed(nameOrId)];
      let erased = 0;
      for (const { id, name } of organisations) {
        progress(`Erasing deleted records of ${name}`);
        erased += await purge.eraseDeleted(id);
      }
      await database.scrub();
      return erased;
    },
  };
}
