-- The records of account $1 at time $2. Every column is listed by name, so a new one is exported only
-- by choice. Received anonymous items are ordered by (visible_at, id), never by insertion.
with schoolmates as not materialized (
    -- A student whom the account can no longer see is exported as null.
    select id as schoolmate_id, nickname from list_schoolmates($1) join students using (id)
)
select json_build_object(
    'verifications', array(
        select json_build_object(
            'school', name, 'method', method, 'state', state, 'reason', reason, 'createdAt', created_at
        )
        from verifications join schools on schools.id = school_id
        where user_id = $1 order by created_at
    ),
    'passkeys', array(
        select json_build_object(
            'platform', platform, 'createdAt', created_at, 'lastUsedAt', last_used_at
        )
        from passkeys where user_id = $1 order by created_at
    ),
    'friends', array(
        select json_build_object('nickname', nickname, 'createdAt', created_at)
        from friendships left join schoolmates on schoolmate_id = friend_id
        where user_id = $1 order by created_at
    ),
    -- Without `state`: a declined request looks pending to its requester.
    'sentFriendRequests', array(
        select json_build_object('recipient', nickname, 'createdAt', created_at)
        from friend_requests left join schoolmates on schoolmate_id = addressee_id
        where requester_id = $1 and not is_cancelled order by created_at
    ),
    'blocks', array(
        select json_build_object('nickname', nickname, 'createdAt', created_at)
        from blocks
        left join students
            on students.id = blocked_id and school_id = (select school_id from users where id = $1)
        where blocker_id = $1 order by created_at
    ),
    'sentVotes', array(
        select json_build_object(
            'questionEn', text_en, 'questionKo', text_ko, 'recipient', nickname, 'visibleAt', visible_at
        )
        from votes
        join poll_questions on poll_questions.id = question_id
        left join schoolmates on schoolmate_id = target_id
        where voter_id = $1 order by visible_at, votes.id
    ),
    'asks', array(
        select json_build_object(
            'text', asks.text, 'audience', audience, 'createdAt', created_at,
            'answers', array(
                select json_build_object(
                    'text', answer.text, 'gradeHint', hint_grade, 'visibleAt', visible_at
                )
                from find_visible_answers($1, $2) as answer
                where ask_id = asks.id order by visible_at, answer.id
            )
        )
        from asks where owner_id = $1 order by created_at
    ),
    -- Without the columns that tell whether the owner read, removed or muted an answer.
    'sentAnswers', array(
        select json_build_object(
            'ask', ask.text, 'recipient', owner_nickname, 'text', answers.text, 'visibleAt', visible_at
        )
        from answers left join find_visible_asks($1) as ask on ask.id = ask_id
        where author_id = $1 order by visible_at, answers.id
    ),
    'mutedWords', array(select word from muted_words where user_id = $1 order by word),
    'mutedSenders', array(
        select json_build_object('ask', ask_text, 'createdAt', created_at)
        from sender_mutes where owner_id = $1 order by created_at, id
    ),
    'posts', array(
        select json_build_object(
            'category', category, 'title', title, 'body', body, 'photoIds', photo_ids,
            'eventDate', event_date, 'anonymous', anonymous, 'createdAt', created_at,
            'editedAt', edited_at
        )
        from posts where author_id = $1 order by created_at
    ),
    'comments', array(
        select json_build_object('text', text, 'anonymous', anonymous, 'createdAt', created_at)
        from comments where author_id = $1 order by created_at
    ),
    'likedPosts', array(
        select json_build_object('title', title)
        from post_likes join find_visible_posts($1) as post on post.id = post_id
        where user_id = $1 order by created_at
    ),
    'sentMessages', array(
        select json_build_object(
            'recipient', nickname, 'text', text, 'photoId', photo_id, 'createdAt', created_at
        )
        from messages
        join member_threads as thread on thread.id = thread_id and member_id = $1
        left join schoolmates on schoolmate_id = peer_id
        where sender_id = $1 order by created_at, sequence_number
    ),
    'sentInterests', array(
        select json_build_object('recipient', nickname, 'visibleAt', visible_at)
        from interests left join schoolmates on schoolmate_id = target_id
        where sender_id = $1 order by visible_at, id
    ),
    'receivedInterests', array(
        select json_build_object('gradeHint', sender_grade, 'visibleAt', visible_at)
        from interests where target_id = $1 and visible_at <= $2 order by visible_at, id
    ),
    'coinTransactions', array(
        select json_build_object(
            'amount', amount, 'currency', currency, 'reason', reason, 'createdAt', created_at
        )
        from coin_transactions where user_id = $1 order by created_at, id
    ),
    'primePeriods', array(
        select json_build_object('state', state, 'startsAt', starts_at, 'endsAt', ends_at)
        from prime_periods where user_id = $1 order by starts_at
    ),
    -- Without `state`, which would tell that a reported student was suspended.
    'reports', array(
        select json_build_object('targetType', target_type, 'reason', reason, 'createdAt', created_at)
        from reports where reporter_id = $1 order by created_at
    ),
    'suspensions', array(
        select json_build_object(
            'reason', reason, 'createdAt', created_at, 'endsAt', ends_at, 'liftedAt', lifted_at
        )
        from suspensions where user_id = $1 order by created_at
    )
) as "records!"
