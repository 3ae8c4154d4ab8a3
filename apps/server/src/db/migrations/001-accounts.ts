import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text unique,
      "createdAt" bigint not null
    );

    create table "signInCodes" (
      "emailHash" text primary key,
      "codeHash" text not null,
      tries integer not null,
      "expiresAt" bigint not null
    );

    create table "signIns" (
      id uuid primary key default gen_random_uuid(),
      "userId" uuid not null references users on delete cascade on update cascade,
      "expiresAt" bigint not null
    );
    create index on "signIns" ("userId");
    create index on "signIns" ("expiresAt");

    create table "refreshTokens" (
      hash text primary key,
      "signInId" uuid not null references "signIns" on delete cascade,
      "usedAt" bigint,
      "expiresAt" bigint not null
    );
    create index on "refreshTokens" ("signInId");
    create index on "refreshTokens" ("expiresAt");

    create table identities (
      issuer text not null,
      subject text not null,
      provider text not null,
      "userId" uuid not null references users on delete cascade on update cascade,
      "sealedToken" text,
      primary key (issuer, subject)
    );
    create index on identities ("userId");

    create table "socialAttempts" (
      "stateHash" text primary key,
      provider text not null,
      "returnUrl" text not null,
      "verifierHash" text not null,
      "expiresAt" bigint not null
    );

    create table "socialCodes" (
      "codeHash" text primary key,
      "verifierHash" text not null,
      "userId" uuid not null references users on delete cascade on update cascade,
      "expiresAt" bigint not null
    );

    create table revocations (
      "sealedToken" text primary key,
      provider text not null
    );

    create table "rateLimits" (
      key text primary key,
      attempts integer not null,
      "expiresAt" bigint not null
    );
  `.execute(db);
}
