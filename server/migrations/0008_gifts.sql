CREATE TYPE gift_direction AS ENUM ('received', 'given');
CREATE TYPE gift_method AS ENUM ('cash', 'transfer', 'other');

-- Every write locks its owner's row and raises revision, so revisions commit in ascending order.
CREATE TABLE gift_ledgers (
    owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL
);

-- The app chooses id. It is unique per owner, so it cannot address another user's record.
CREATE TABLE gift_records (
    id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event_id uuid REFERENCES events ON DELETE SET NULL,
    event_title text,
    direction gift_direction NOT NULL,
    counterpart_name text NOT NULL,
    affiliation text,
    amount_krw integer NOT NULL CHECK (amount_krw BETWEEN 1 AND 100000000),
    method gift_method NOT NULL,
    date date NOT NULL,
    category category NOT NULL,
    note text,
    is_business_expense boolean NOT NULL DEFAULT false,
    envelope_number integer,
    meal_ticket_count integer,
    version integer NOT NULL DEFAULT 1,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);

CREATE INDEX ON gift_records (owner_id, date, id);
CREATE INDEX ON gift_records (owner_id, revision);
CREATE INDEX ON gift_records (event_id, owner_id) WHERE event_id IS NOT NULL;

-- Tombstones: they stop a replayed request from recreating a record, and inform other devices.
CREATE TABLE deleted_gift_records (
    id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL,
    PRIMARY KEY (owner_id, id)
);

CREATE INDEX ON deleted_gift_records (owner_id, revision);
