import type {
  ExportFormat,
  ExportJob,
  ExportRequest,
  InvitationPreview,
  LengthUnit,
  Locale,
  RecordKind,
  Role,
  SyncedRecord,
} from '@art-inventory/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgPolicy,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });

/** Binds the member role, which `inOrganisation` takes on. The tables' owner sees every row. */
const ownRowsOnly = (orgId: AnyPgColumn) =>
  pgPolicy('own_organisation', {
    using: sql`${orgId} = (select nullif(current_setting('app.org_id', true), '')::uuid)`,
  });

export const organisations = pgTable(
  'organisations',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    name: text('name').notNull(),
    region: text('region').$type<'eu'>().notNull().default('eu'),
    recordCounter: bigint('record_counter', { mode: 'number' }).notNull().default(0),
    lastCommit: uuid('last_commit'),
    createdAt: instant('created_at').notNull().defaultNow(),
  },
  (table) => [ownRowsOnly(table.id)],
);

const organisationId = () => uuid('org_id').references(() => organisations.id, { onDelete: 'cascade' });

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    orgId: organisationId().notNull(),
    email: text('email').notNull(),
    displayName: text('display_name').notNull(),
    role: text('role').$type<Role>().notNull(),
    locale: text('locale').$type<Locale>().notNull().default('en'),
    defaultCurrency: text('default_currency').notNull().default('EUR'),
    defaultUnit: text('default_unit').$type<LengthUnit>().notNull().default('cm'),
    passwordHash: text('password_hash').notNull(),
    createdAt: instant('created_at').notNull().defaultNow(),
    /** The row outlives a removal for a while, so that a member invited back finds their unsent work. */
    removedAt: instant('removed_at'),
  },
  (table) => [
    uniqueIndex('users_email')
      .on(table.email)
      .where(sql`removed_at is null`),
    uniqueIndex('users_org_email').on(table.orgId, table.email),
    ownRowsOnly(table.orgId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    /** The hash of the secret in the token. */
    id: text('id').primaryKey(),
    orgId: organisationId().notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant('created_at').notNull().defaultNow(),
    usedAt: instant('used_at').notNull().defaultNow(),
  },
  (table) => [index('sessions_user').on(table.userId), ownRowsOnly(table.orgId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    codeHash: text('code_hash').notNull().unique(),
    purpose: text('purpose').$type<InvitationPreview['purpose']>().notNull(),
    /** Null, as is the address, for the first admin. */
    orgId: organisationId(),
    email: text('email'),
    role: text('role').$type<Role>().notNull(),
    /** Null for the operator. */
    issuedBy: uuid('issued_by').references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant('expires_at').notNull(),
    usedAt: instant('used_at'),
  },
  (table) => [ownRowsOnly(table.orgId)],
);

// The tables that a sync writes have no foreign key, which would cost a look-up for every row.
export const records = pgTable(
  'records',
  {
    orgId: uuid('org_id').notNull(),
    id: uuid('id').notNull(),
    kind: text('kind').$type<RecordKind>().notNull(),
    parentId: uuid('parent_id'),
    seq: bigint('seq', { mode: 'number' }).notNull(),
    deletedAt: instant('deleted_at'),
    erased: boolean('erased').notNull().default(false),
    body: json('body').$type<SyncedRecord>().notNull(),
  },
  (table) => [
    // Until it is analysed, a new organisation looks empty, and the planner would search the whole of
    // it through any index that starts with org_id. So each index here suits only its own queries.
    primaryKey({ columns: [table.id, table.orgId] }),
    index('records_seq')
      .on(table.orgId, table.seq)
      .where(sql`seq is not null`),
    index('records_parent').on(table.parentId, table.orgId),
    index('records_deleted')
      .on(table.orgId, table.deletedAt)
      .where(sql`deleted_at is not null and not erased`),
    ownRowsOnly(table.orgId),
  ],
);

const datedIds = <Name extends string>(name: Name) =>
  pgTable(
    name,
    { orgId: uuid('org_id').notNull(), id: uuid('id').notNull(), at: instant('at').notNull().defaultNow() },
    (table) => [primaryKey({ columns: [table.orgId, table.id] }), ownRowsOnly(table.orgId)],
  );

export const commits = datedIds('commits');
export const appliedChanges = datedIds('applied_changes');
export const photoFiles = datedIds('photo_files');

export const exportJobs = pgTable(
  'exports',
  {
    orgId: organisationId().notNull(),
    id: uuid('id').notNull(),
    userId: uuid('user_id').notNull(),
    inventoryId: uuid('inventory_id').notNull(),
    format: text('format').$type<ExportFormat>().notNull(),
    options: json('options').$type<Required<Omit<ExportRequest, 'inventoryId' | 'format'>>>().notNull(),
    state: text('state').$type<ExportJob['state']>().notNull().default('queued'),
    progress: real('progress').notNull().default(0),
    fileName: text('file_name').notNull(),
    error: text('error'),
    attempt: integer('attempt').notNull().default(0),
    /** A running export that falls silent is taken over by another worker. */
    heardAt: instant('heard_at').notNull().defaultNow(),
    createdAt: instant('created_at').notNull().defaultNow(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] }), ownRowsOnly(table.orgId)],
);

export const rateLimits = pgTable('rate_limits', {
  /** A hash, so that no address is kept. */
  key: text('key').primaryKey(),
  hits: integer('hits').notNull(),
  resetsAt: instant('resets_at').notNull(),
});

export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
