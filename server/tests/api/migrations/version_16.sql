-- Rows in the schema of migration 16. The test clock starts on 2027-03-03.
insert into schools (school_code, office_code, name, kind, address, lat, lng)
values ('1', 'T10', 'Old High School', 'high', '1 Old Road', 37.55, 126.92);

insert into users (email, status, school_id, grade, class_no, nickname, nickname_key, gender,
    coins, prime_coins, created_at)
select 'yuna@hallnote.test', 'verified', id, 2, 7, 'Yuna', 'yuna', 'f', 145, 30, '2027-03-01'
from schools;

insert into sessions (user_id, expires_at) select id, '2027-06-01' from users;

insert into posts (school_id, author_id, client_id, category, title, body, anonymous, created_at)
select school_id, id, gen_random_uuid(), 'general', 'Lost umbrella', 'It is green.', true, '2027-03-01'
from users;

-- Question 1 is the newest vote and not yet published. The notification of question 3 is read.
insert into votes (question_id, target_id, school_id, round_number, option_ids, voter_gender, visible_at)
select question_id, id, school_id, 1, '{}', 'm', timestamptz '2027-03-02' - question_id * interval '1 hour'
from users, generate_series(1, 3) as question_id;

insert into notifications (user_id, kind, subject_id, is_read, is_published, visible_at)
select target_id, 'vote', id, question_id = 3, question_id <> 1, visible_at from votes;

insert into notifications (user_id, kind, is_published, visible_at)
select id, 'report_kept', true, '2027-03-01' from users;
