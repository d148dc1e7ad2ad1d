CREATE TYPE code_purpose AS ENUM ('verification', 'password_reset');

CREATE TABLE verification_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose code_purpose NOT NULL,
    phone_e164 text NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- Wrong codes count per number, so neither a new code nor another account resets them.
CREATE TABLE code_failures (
    phone_hash bytea PRIMARY KEY,
    failure_count integer NOT NULL,
    last_failed_at timestamptz NOT NULL
);

-- One row per counted action of a sliding-window quota.
CREATE TABLE quota_usage (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    quota_name text NOT NULL,
    -- SHA-256 of what the quota applies to, such as a user ID, a phone hash or a username.
    subject_hash bytea NOT NULL,
    amount bigint NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON quota_usage (subject_hash, quota_name, created_at);
