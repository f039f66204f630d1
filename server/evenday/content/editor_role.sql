-- Creates the group role for content editors. Run it as a database administrator, after the
-- migrations. Running it again changes nothing.

-- Roles belong to the cluster, so another database may already have created this one.
DO $$
BEGIN
    CREATE ROLE evenday_editor NOLOGIN;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END
$$;

GRANT USAGE ON SCHEMA public TO evenday_editor;
GRANT SELECT, INSERT, UPDATE, DELETE
    ON articles, support_resources, emergency_numbers, ad_creatives
    TO evenday_editor;
