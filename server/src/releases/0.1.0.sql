begin;
pragma defer_foreign_keys = on;
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
CREATE TABLE users (
      id text primary key,
      username text,
      username_key text not null unique,
      monster_seed text not null,
      role text not null,
      language text not null,
      sign_in_email text unique,
      sign_in_email_proven smallint not null,
      password_hash text,
      email text,
      email_verified smallint not null,
      email_mentions smallint not null,
      banned_until bigint not null,
      next_article_at bigint not null,
      next_comment_at bigint not null,
      votes_day bigint not null,
      votes_used integer not null,
      uploads_day bigint not null,
      uploads_used integer not null,
      reports_day bigint not null,
      reports_used integer not null,
      follower_count integer not null,
      latest_article_at bigint not null,
      created_at bigint not null
    ) without rowid;
CREATE TABLE sessions (
      token_hash text primary key,
      user_id text not null references users,
      last_used_at bigint not null,
      linked_at bigint
    ) without rowid;
CREATE INDEX sessions_by_user on sessions (user_id);
CREATE TABLE mailed_tokens (
      token_hash text primary key,
      purpose text not null,
      address text,
      user_id text references users,
      expires_at bigint not null
    ) without rowid;
CREATE INDEX mailed_tokens_by_user on mailed_tokens (user_id);
CREATE INDEX mailed_tokens_by_address on mailed_tokens (address);
CREATE INDEX mailed_tokens_by_expiry on mailed_tokens (expires_at);
CREATE TABLE throttles (
      key text primary key,
      times text not null,
      expires_at bigint not null
    ) without rowid;
CREATE TABLE idempotency_keys (
      user_id text not null references users,
      key text not null,
      fingerprint text not null,
      target_id text not null,
      primary key (user_id, key)
    ) without rowid;
CREATE TABLE articles (
      id text primary key,
      author_id text not null references users,
      title text not null,
      tags text not null,
      plus integer not null,
      minus integer not null,
      comment_count integer not null,
      revision integer not null,
      status text not null,
      created_at bigint not null,
      edited_at bigint
    ) without rowid;
CREATE INDEX articles_by_author on articles (author_id, id) where status = 'published';
CREATE INDEX articles_unread on articles (author_id, created_at, id) where status = 'published';
CREATE INDEX articles_top on articles (plus, id) where status = 'published' and plus >= 5;
CREATE INDEX articles_btm on articles (minus, id) where status = 'published' and minus >= 5;
CREATE TABLE article_bodies (
      article_id text primary key references articles,
      body text not null
    );
CREATE TABLE article_tags (
      tag text not null,
      article_id text not null references articles,
      plus integer not null,
      minus integer not null, author_id text not null default '',
      primary key (tag, article_id)
    ) without rowid;
CREATE INDEX article_tags_by_article on article_tags (article_id);
CREATE INDEX article_tags_top on article_tags (tag, plus, article_id) where plus >= 5;
CREATE INDEX article_tags_btm on article_tags (tag, minus, article_id) where minus >= 5;
CREATE TABLE images (
      id text primary key,
      owner_id text not null references users,
      format text not null,
      width integer not null,
      height integer not null,
      bytes integer not null,
      is_large smallint not null,
      created_at bigint not null
    , digest text) without rowid;
CREATE INDEX images_by_owner on images (owner_id);
CREATE TABLE article_images (
      article_id text not null references articles,
      image_id text not null references images on delete cascade,
      position integer not null,
      primary key (article_id, position)
    ) without rowid;
CREATE INDEX article_images_by_image on article_images (image_id);
CREATE TABLE comments (
      id text primary key,
      article_id text not null references articles,
      author_id text not null references users,
      text text not null,
      score integer not null,
      status text not null,
      created_at bigint not null
    );
CREATE INDEX comments_by_article on comments (article_id, id);
CREATE TABLE comment_mentions (
      article_id text not null,
      comment_id text not null references comments,
      position integer not null,
      user_id text not null references users,
      primary key (article_id, comment_id, position)
    ) without rowid;
CREATE TABLE article_people (
      article_id text not null references articles,
      username_key text not null,
      primary key (article_id, username_key)
    ) without rowid;
CREATE TABLE notifications (
      id text primary key,
      user_id text not null references users,
      comment_id text not null references comments,
      article_id text not null references articles,
      from_user_id text not null references users,
      excerpt text not null,
      is_read smallint not null,
      emailed smallint not null,
      created_at bigint not null,
      unique (comment_id, user_id)
    );
CREATE INDEX notifications_by_user on notifications (user_id, id);
CREATE INDEX notifications_unread on notifications (user_id, is_read, id) where is_read = 0;
CREATE INDEX notifications_by_article on notifications (article_id);
CREATE TABLE inboxes (
      user_id text primary key references users,
      version bigint not null
    ) without rowid;
CREATE TABLE mutes (
      user_id text not null references users,
      muted_id text not null references users,
      id text not null,
      primary key (user_id, muted_id)
    ) without rowid;
CREATE INDEX mutes_by_muted on mutes (muted_id);
CREATE TABLE outbox (
      id text primary key,
      kind text not null,
      priority smallint not null,
      address text,
      language text not null,
      user_id text references users,
      notification_id text references notifications on delete cascade,
      failures integer not null,
      due_at bigint not null,
      expires_at bigint not null
    ) without rowid;
CREATE INDEX outbox_by_turn on outbox (priority, due_at, id);
CREATE INDEX outbox_by_notification on outbox (notification_id);
CREATE TABLE votes (
      id text primary key,
      user_id text not null references users,
      target_type text not null,
      target_id text not null,
      value smallint not null,
      created_at bigint not null
    ) without rowid;
CREATE UNIQUE INDEX votes_on_comments on votes (user_id, target_id) where target_type = 'comment';
CREATE TABLE follows (
      follower_id text not null references users,
      author_id text not null references users,
      last_read_at bigint not null,
      created_at bigint not null,
      primary key (follower_id, author_id)
    ) without rowid;
CREATE INDEX follows_by_author on follows (author_id);
CREATE TABLE favorites (
      user_id text not null references users,
      article_id text not null references articles,
      id text not null,
      primary key (user_id, article_id)
    ) without rowid;
CREATE INDEX favorites_by_time on favorites (user_id, id);
CREATE TABLE reports (
      id text primary key,
      reporter_id text not null references users,
      target_type text not null,
      target_id text not null,
      target_author_id text not null references users,
      article_id text references articles,
      excerpt text not null,
      reason text not null,
      state text not null,
      created_at bigint not null
    );
CREATE INDEX reports_open on reports (id) where state = 'open';
CREATE INDEX reports_open_by_target on reports (target_id) where state = 'open';
CREATE TABLE barred_pictures (
      digest text primary key
    ) without rowid;
CREATE INDEX articles_top_by_author on articles (author_id, plus, id) where status = 'published' and plus >= 5;
CREATE INDEX articles_btm_by_author on articles (author_id, minus, id) where status = 'published' and minus >= 5;
CREATE INDEX article_tags_by_author on article_tags (author_id, tag, article_id);
CREATE INDEX users_shown on users (id, username, monster_seed, latest_article_at, username_key);
CREATE INDEX article_tags_top_by_author on article_tags (author_id, tag, plus, article_id) where plus >= 5;
CREATE INDEX article_tags_btm_by_author on article_tags (author_id, tag, minus, article_id) where minus >= 5;
insert into "kysely_migration" values ('001-accounts', '2027-01-06T08:33:16.067Z');
insert into "kysely_migration" values ('002-articles', '2027-01-06T08:33:16.069Z');
insert into "kysely_migration" values ('003-comments', '2027-01-06T08:33:16.070Z');
insert into "kysely_migration" values ('004-community', '2027-01-06T08:33:16.071Z');
insert into "kysely_migration" values ('005-barred-pictures', '2027-01-06T08:33:16.072Z');
insert into "kysely_migration" values ('006-author-feeds', '2027-01-06T08:33:16.073Z');
insert into "kysely_migration" values ('007-shown-users', '2027-01-06T08:33:16.074Z');
insert into "kysely_migration" values ('008-author-tag-sections', '2027-01-06T08:33:16.075Z');
insert into "kysely_migration_lock" values ('migration_lock', 0);
insert into "users" values ('0myjdeyo0000092aqarn', 'anna', 'anna', 'e58d4b0c18dbd54a6e1c95105c22b228', 'moderator', 'ru', 'anna@example.org', 0, '$argon2id$v=19$m=19456,t=2,p=1$r/DdaPYopoyG1pT74MZXYA$WCkm1oFy/tLqUysIYuZGL8Jeqpt6EHBHY2id1YTOwrg', 'anna@inbox.example', 1, 1, 0, 0, 0, 1799193600000, 6, 0, 0, 1799193600000, 1, 0, 0, 1799193600000);
insert into "users" values ('0myjdeyo00001ufyrj17', 'Boris', 'boris', '0693ef9811c10e48918d5a5ad2edbe24', 'user', 'en', 'boris@example.org', 0, '$argon2id$v=19$m=19456,t=2,p=1$kV5DW/39U4XwmUrZNrh+gA$joJqkjveD6vPKT1qCS1vCIKGB/afXKIyeucJIwjnxqw', NULL, 0, 1, 1799283600000, 1799197800000, 1799197260000, 0, 0, 1799193600000, 2, 0, 0, 1, 1799197200000, 1799193600000);
insert into "users" values ('0myjdeyo00002lxovuhl', NULL, 'spammer', 'd054e52531734abef54555cfc3ddcf15', 'user', 'en', NULL, 0, NULL, NULL, 0, 1, 0, 1799197800000, 1799197260000, 1799193600000, 5, 1799193600000, 1, 0, 0, 0, 0, 1799193600000);
insert into "sessions" values ('M1wOybCqN0-L4-UokRpjloJ6_JOTv8N1HVrHqQeqTX0', '0myjdeyo00001ufyrj17', 1799197200000, NULL);
insert into "sessions" values ('mpxdjOeu5HLWFRRitxXrdanIZz_qeuqEryREqdJcZsA', '0myjdeyo0000092aqarn', 1799197200000, NULL);
insert into "mailed_tokens" values ('G8nyFgmIVZIFUvZPy5tVhlr19rQhSSwBoJEP6M6PbYo', 'verify', 'anna@inbox.example', '0myjdeyo0000092aqarn', 1799280000000);
insert into "throttles" values ('b8KP_p5TpDyiOaa0J86eJoWlgoYlH_yHkXMAPD5-zjs', '[1799197200000]', 1799197800000);
insert into "throttles" values ('kForOy_GUuLW44h5oG_MFR_mVJIOsyP5alOG0GMaqk0', '[1799193600000]', 1799194200000);
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-11', 'Lz5OIlMWrE-nliqakyq75AVBqWeMTHM3IC7xewqP32k', '0myjfk4g000011o45rap');
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-14', 'YXB3gbZYDcyQ91H13qJmEmHJiGyGckQxUSRae5r6gbo', '0myjfk4g00007pgyh4nb');
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-15', '_CrV2_EH0FzPGJ3XxJ5oITFVZVio5dU9GqZmnSoyOi0', '0myjfk4g000002ikvg8l');
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-17', '_CrV2_EH0FzPGJ3XxJ5oITFVZVio5dU9GqZmnSoyOi0', '0myjfk4g000002ikvg8l');
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-19', '_CrV2_EH0FzPGJ3XxJ5oITFVZVio5dU9GqZmnSoyOi0', '0myjfk4g000002ikvg8l');
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-21', '_CrV2_EH0FzPGJ3XxJ5oITFVZVio5dU9GqZmnSoyOi0', '0myjfk4g000002ikvg8l');
insert into "idempotency_keys" values ('0myjdeyo0000092aqarn', 'call-23', '_CrV2_EH0FzPGJ3XxJ5oITFVZVio5dU9GqZmnSoyOi0', '0myjfk4g000002ikvg8l');
insert into "idempotency_keys" values ('0myjdeyo00001ufyrj17', 'call-10', '1wj4gNVrxz2CA2ygTxYZrNxTfBFzKjL7RDB1vwwznjI', '0myjfk4g000011o45rap');
insert into "idempotency_keys" values ('0myjdeyo00001ufyrj17', 'call-8', 'THb9ryX-V55VAwAWZUXOyB-eXeoUNyx8P1omNVLwTw8', '0myjfk4g000002ikvg8l');
insert into "articles" values ('0myjfk4g000002ikvg8l', '0myjdeyo00001ufyrj17', 'Tea и чай', '["tea","чай"]', 5, 5, 2, 2, 'published', 1799197200000, 1799197200000);
insert into "articles" values ('0myjfk4g0000j8of0pva', '0myjdeyo00002lxovuhl', '', '[]', 0, 0, 0, 1, 'removed', 1799197200000, NULL);
insert into "article_bodies" values ('0myjfk4g000002ikvg8l', 'It''s *tea* time; чай 🍵

![jpeg](/media/891485eb36ae09f77f32e2e5bb8c62f1.jpg) ![png](/media/cad8f923b43d3b8ca744e9f892552cb0.png)');
insert into "article_tags" values ('tea', '0myjfk4g000002ikvg8l', 5, 5, '0myjdeyo00001ufyrj17');
insert into "article_tags" values ('чай', '0myjfk4g000002ikvg8l', 5, 5, '0myjdeyo00001ufyrj17');
insert into "images" values ('891485eb36ae09f77f32e2e5bb8c62f1', '0myjdeyo00001ufyrj17', 'jpeg', 1200, 4, 382, 1, 1799197200000, '7EWSFoKYMjw1vbTSBtNpaCJhE9i6qozojKj8IUb2xpk');
insert into "images" values ('cad8f923b43d3b8ca744e9f892552cb0', '0myjdeyo00001ufyrj17', 'png', 8, 4, 94, 0, 1799197200000, 'NJvyyTsOvjUDSL0vgBFEhfpOiTx6FulvG7kLvmruZns');
insert into "article_images" values ('0myjfk4g000002ikvg8l', '891485eb36ae09f77f32e2e5bb8c62f1', 0);
insert into "article_images" values ('0myjfk4g000002ikvg8l', 'cad8f923b43d3b8ca744e9f892552cb0', 1);
insert into "comments" values ('0myjfk4g000011o45rap', '0myjfk4g000002ikvg8l', '0myjdeyo00001ufyrj17', 'Привет, @anna!', 1, 'visible', 1799197200000);
insert into "comments" values ('0myjfk4g0000ieub5hgz', '0myjfk4g000002ikvg8l', '0myjdeyo00002lxovuhl', 'Buy now', 0, 'visible', 1799197200000);
insert into "comment_mentions" values ('0myjfk4g000002ikvg8l', '0myjfk4g000011o45rap', 0, '0myjdeyo0000092aqarn');
insert into "article_people" values ('0myjfk4g000002ikvg8l', 'boris');
insert into "article_people" values ('0myjfk4g000002ikvg8l', 'spammer');
insert into "article_people" values ('0myjfk4g0000j8of0pva', 'spammer');
insert into "notifications" values ('0myjfk4g00002e98soj0', '0myjdeyo0000092aqarn', '0myjfk4g000011o45rap', '0myjfk4g000002ikvg8l', '0myjdeyo00001ufyrj17', 'Привет, @anna!', 0, 0, 1799197200000);
insert into "inboxes" values ('0myjdeyo0000092aqarn', 1);
insert into "inboxes" values ('0myjdeyo00002lxovuhl', 1);
insert into "mutes" values ('0myjdeyo0000092aqarn', '0myjdeyo00001ufyrj17', '0myjfk4g00006esrxw2z');
insert into "outbox" values ('0myjfk4g0000398qgvm8', 'mention', 2, NULL, 'ru', '0myjdeyo0000092aqarn', '0myjfk4g00002e98soj0', 0, 1799197200000, 1799542800000);
insert into "outbox" values ('0myjfk4g0000kttzjr9d', 'link', 0, 'newcomer@example.org', 'en', NULL, NULL, 0, 1799197200000, 1799197800000);
insert into "votes" values ('0myjfk4g00004f15v271', '0myjdeyo0000092aqarn', 'comment', '0myjfk4g000011o45rap', 1, 1799197200000);
insert into "votes" values ('0myjfk4g00008roi273r', '0myjdeyo0000092aqarn', 'article', '0myjfk4g000002ikvg8l', 1, 1799197200000);
insert into "votes" values ('0myjfk4g00009bkk82kb', '0myjdeyo00002lxovuhl', 'article', '0myjfk4g000002ikvg8l', -1, 1799197200000);
insert into "votes" values ('0myjfk4g0000a3v4mt7p', '0myjdeyo0000092aqarn', 'article', '0myjfk4g000002ikvg8l', 1, 1799197200000);
insert into "votes" values ('0myjfk4g0000bm9frsey', '0myjdeyo00002lxovuhl', 'article', '0myjfk4g000002ikvg8l', -1, 1799197200000);
insert into "votes" values ('0myjfk4g0000c19tw64t', '0myjdeyo0000092aqarn', 'article', '0myjfk4g000002ikvg8l', 1, 1799197200000);
insert into "votes" values ('0myjfk4g0000deg2889m', '0myjdeyo00002lxovuhl', 'article', '0myjfk4g000002ikvg8l', -1, 1799197200000);
insert into "votes" values ('0myjfk4g0000eysiogfh', '0myjdeyo0000092aqarn', 'article', '0myjfk4g000002ikvg8l', 1, 1799197200000);
insert into "votes" values ('0myjfk4g0000fnjpcvrk', '0myjdeyo00002lxovuhl', 'article', '0myjfk4g000002ikvg8l', -1, 1799197200000);
insert into "votes" values ('0myjfk4g0000gw6al0ri', '0myjdeyo0000092aqarn', 'article', '0myjfk4g000002ikvg8l', 1, 1799197200000);
insert into "votes" values ('0myjfk4g0000hcnfpjbh', '0myjdeyo00002lxovuhl', 'article', '0myjfk4g000002ikvg8l', -1, 1799197200000);
insert into "follows" values ('0myjdeyo0000092aqarn', '0myjdeyo00001ufyrj17', 1799193600000, 1799193600000);
insert into "favorites" values ('0myjdeyo0000092aqarn', '0myjfk4g000002ikvg8l', '0myjfk4g000056e4miu5');
insert into "reports" values ('0myjfk4g00007pgyh4nb', '0myjdeyo0000092aqarn', 'comment', '0myjfk4g000011o45rap', '0myjdeyo00001ufyrj17', '0myjfk4g000002ikvg8l', 'Привет, @anna!', 'Too loud', 'open', 1799197200000);
insert into "barred_pictures" values ('PkY1EuXZZzw5Ywil0BTqGwTBoiw2OgdSUYFvVpxOx0U');
commit;
