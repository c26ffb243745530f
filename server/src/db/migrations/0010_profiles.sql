ALTER TABLE certificates
  ADD is_intermediate_ca boolean NOT NULL DEFAULT false,
  ADD common_name text,
  -- These three are NULL in older rows: their files are encrypted, and no password was stored.
  ADD valid_from timestamptz,
  ADD key_type text CHECK (key_type IN ('RSA', 'ECDSA256', 'ECDSA384', 'ECDSA521')),
  ADD alt_name text,
  -- Equal for duplicates. NULL lets the same file be added again.
  ADD source_sha256 text;

UPDATE certificates SET
  is_intermediate_ca = type = 'ca_certificate' AND subject <> issuer,
  common_name = regexp_replace(
    substring(', ' || subject FROM '^.*, CN=((?:\\.|[^,\\])+)'), '\\([,+"\\<>;# ])', '\1', 'g'
  ),
  subject = regexp_replace(subject, '\\([,+"\\<>;# ])', '\1', 'g'),
  issuer = regexp_replace(issuer, '\\([,+"\\<>;# ])', '\1', 'g'),
  -- A stored identity was not converted, and a self-issued leaf can be a version 1 root.
  source_sha256 = CASE
    WHEN type = 'ca_certificate' OR (type = 'leaf_certificate' AND subject <> issuer)
    THEN lower(replace(fingerprint, ':', ''))
  END;

CREATE INDEX policy_certificates_by_certificate ON policy_certificates (certificate_id);

UPDATE policies SET
  wifi = wifi || '{"is_hidden": false, "eap": null}',
  mail = mail || '{"type": "imap"}',
  vpn = vpn || '{"ca_cert_id": null, "identity_cert_id": null}';

-- The identity inside a profile, which must be revoked when a tablet that downloaded it is lost.
ALTER TABLE payloads ADD embedded_identity_name text;

UPDATE payloads SET is_intermediate_ca = true
WHERE certificate_id IN (SELECT id FROM certificates WHERE is_intermediate_ca);

UPDATE payloads SET prompts = '{certificate_password}' WHERE type = 'pkcs12';
UPDATE payloads SET prompts = '{login}'
WHERE type = 'mail' OR (type = 'vpn' AND policy_id IN (
  SELECT id FROM policies WHERE vpn ->> 'type' = 'IPSec' OR vpn ->> 'has_shared_secret' = 'false'
));

CREATE UNIQUE INDEX groups_name_key ON groups (org_id, lower(name COLLATE natural_order));
CREATE INDEX groups_by_name ON groups (org_id, name COLLATE natural_order, id);
CREATE INDEX policy_scopes_by_policy ON policy_scopes (policy_id);

ALTER TABLE enrollment_codes ADD group_id uuid REFERENCES groups ON DELETE SET NULL;

-- Only an active code enrolls a device, and keeps its group from being deleted.
CREATE FUNCTION get_code_state(code enrollment_codes, at_time timestamptz) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN code.revoked THEN 'revoked'
    WHEN code.used >= code.max_uses THEN 'used_up'
    WHEN code.expires_at < at_time THEN 'expired'
    ELSE 'active'
  END
$$;

-- An edit moves the payloads that it keeps to the new version. An update of a column of a full unique
-- index blocks the foreign key checks of action_items, and with them reconciliation. A partial index does not.
ALTER TABLE payloads DROP CONSTRAINT payloads_policy_id_policy_version_type_platform_key;
CREATE UNIQUE INDEX payloads_policy_section_key ON payloads (policy_id, policy_version, type, platform)
  WHERE policy_id IS NOT NULL;
