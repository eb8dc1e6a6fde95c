create type report_target_type as enum ('post', 'comment', 'ask', 'answer', 'message', 'user');
create type report_reason as enum
    ('about_me', 'bullying', 'sexual', 'threat', 'self_harm', 'personal_information', 'spam',
     'not_a_student', 'other');
create type report_state as enum ('open', 'actioned', 'dismissed');

-- The reports on one item that one decision resolves. No column refers to the author, so no change
-- to the author's account changes a case.
create table report_cases (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    target_type report_target_type not null,
    target_id uuid not null,
    is_anonymous boolean not null,
    is_urgent boolean not null default false,
    state report_state not null default 'open',
    created_at timestamptz not null
);

create unique index on report_cases (target_id, school_id) where state = 'open';
create index on report_cases (target_id) where state = 'dismissed';
create index on report_cases (school_id, (not is_urgent), created_at, id) where state = 'open';

create table reports (
    id uuid primary key default gen_random_uuid(),
    case_id uuid references report_cases,
    reporter_id uuid not null references users on delete cascade,
    target_type report_target_type not null,
    target_id uuid not null,
    reason report_reason not null,
    -- True if this report used its reporter's daily "This is about me" takedown.
    is_takedown boolean not null default false,
    state report_state not null default 'open',
    created_at timestamptz not null
);

create index on reports (reporter_id, target_id);
create index on reports (case_id);
-- Content is reported once per student. A user can be reported again after each decision.
create unique index on reports (reporter_id, target_id) where state = 'open' or target_type <> 'user';

-- The items that each reporter no longer sees.
create view reported_items as
select reporter_id, target_id from reports where state <> 'dismissed';
