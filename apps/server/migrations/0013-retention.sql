-- An old record keeps only its key, which is enough to refuse a repeat.
alter table idempotency_keys alter answer drop not null, alter fingerprint drop not null;
create index idempotency_keys_answered on idempotency_keys (created_at) where answer is not null;
