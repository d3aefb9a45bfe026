-- An admin sets up an authenticator only with an invitation, whose token follows from this seed and the token secret.
alter table second_factors add column invitation_seed text, add column invitation_expires_at timestamptz;

-- As `foldName` in packages/rules. The letters are spelled out, since a database in the C locale lowers only A to Z.
create function fold_name(name text) returns text language plpgsql immutable strict parallel safe cost 1000 as $$
begin
  name := regexp_replace(name, '[''`\u00b4\u02b9-\u02bf\u2010-\u2015\u2018\u2019\u2032\u2212]', '-', 'g');
  name := regexp_replace(normalize(name, nfkd),
    '[\u0300-\u036f\ufe00-\ufe0f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]', '', 'g');
  name := translate(lower(name),
    'ØøŁłĐđÐðĦħıςẞÆŒÞŦŊƏΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏҐӘҒҚҢӨҰҮҺ',
    'oollddddhhiσßæœþŧŋəαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџґәғқңөұүһ');
  name := replace(replace(replace(replace(name, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');
  return regexp_replace(name,
    '[^a-z0-9\u00c0-\u1fff\u2c00-\u2fff\u3040-\U0001efff\U00020000-\U0003ffff-]+', ' ', 'g');
end $$;

-- Nur'aini is found as nur, aini and nuraini. Most names need no folding, which is slow.
create function name_words(name text) returns tsvector language sql immutable parallel safe
  return array_to_tsvector(array_remove(string_to_array(
    case when name ~ '^[A-Za-z0-9 ]*$' then lower(name collate "C")
      else replace(fold_name(name), '-', ' ') || ' ' || replace(fold_name(name), '-', '') end, ' '), ''));

drop index users_by_name, registrations_by_bib_name;
create index users_by_name on users using gin (name_words(display_name));
create index registrations_by_bib_name on registrations using gin (name_words(bib_name)) with (fastupdate = off)
  where bib_name is not null and bib_number is not null;
create index registrations_by_runner_name on registrations using gin (name_words(runner_name));
-- The planner tells a common name from a rare one by the index's statistics.
analyze users, registrations;
