//! The choice of a poll's options among the voter's friends.

use rand::{
    Rng,
    seq::{IndexedRandom, SliceRandom},
};
use uuid::Uuid;

use crate::students::Gender;

pub const OPTION_COUNT: usize = 4;

/// Close to 1, because how often a friend appears must say little about that friend's gender.
const OTHER_GENDER_WEIGHT: f64 = 1.25;

#[derive(Clone, Debug)]
pub struct Candidate {
    pub id: Uuid,
    pub nickname: String,
    pub avatar_id: Option<Uuid>,
    pub gender: Gender,
    /// Delivered votes only: a weight that fell before delivery would reveal the time of a vote.
    pub recent_vote_count: i32,
}

/// Draws `OPTION_COUNT` candidates, or all if there are fewer, in an order that is independent of
/// their weights. Candidates in `replaced_ids` only fill what the others leave open, and the result
/// never repeats `replaced_ids` in the same order.
pub fn draw_options<'a>(
    candidates: &'a [Candidate],
    replaced_ids: &[Uuid],
    voter_gender: Gender,
    rng: &mut impl Rng,
) -> Vec<&'a Candidate> {
    let (replaced, preferred): (Vec<_>, Vec<_>) = candidates
        .iter()
        .partition(|candidate| replaced_ids.contains(&candidate.id));

    let mut options: Vec<&Candidate> = Vec::with_capacity(OPTION_COUNT);
    for group in [preferred, replaced] {
        let sample = group
            .sample_weighted(rng, OPTION_COUNT - options.len(), |candidate| {
                compute_weight(candidate, voter_gender)
            })
            .expect("every weight is positive and finite");
        options.extend(sample);
    }

    options.shuffle(rng);
    if options.iter().map(|option| &option.id).eq(replaced_ids) {
        options.reverse();
    }
    options
}

fn compute_weight(candidate: &Candidate, voter_gender: Gender) -> f64 {
    let gender_weight = match (voter_gender, candidate.gender) {
        (Gender::M, Gender::F) | (Gender::F, Gender::M) => OTHER_GENDER_WEIGHT,
        _ => 1.0,
    };
    gender_weight / f64::from(candidate.recent_vote_count + 1).sqrt()
}

#[cfg(test)]
mod tests {
    use rand::{SeedableRng, rngs::StdRng};

    use super::*;

    const DRAW_COUNT: usize = 2000;

    fn build_candidates(count: u128) -> Vec<Candidate> {
        (0..count)
            .map(|index| Candidate {
                id: Uuid::from_u128(index),
                nickname: format!("friend{index}"),
                avatar_id: None,
                gender: Gender::F,
                recent_vote_count: 8,
            })
            .collect()
    }

    fn draw_repeatedly(candidates: &[Candidate], replaced_ids: &[Uuid]) -> Vec<Vec<Uuid>> {
        let mut rng = StdRng::seed_from_u64(7);
        (0..DRAW_COUNT)
            .map(|_| draw_options(candidates, replaced_ids, Gender::F, &mut rng))
            .map(|options| options.iter().map(|option| option.id).collect())
            .collect()
    }

    /// The share of draws that include the first candidate: 0.5 for 8 equal weights.
    fn measure_inclusion_rate(candidates: &[Candidate]) -> f64 {
        let draws = draw_repeatedly(candidates, &[]);
        let hit_count = draws
            .iter()
            .filter(|ids| ids.contains(&candidates[0].id))
            .count();
        hit_count as f64 / DRAW_COUNT as f64
    }

    fn list_first_ids(candidates: &[Candidate]) -> Vec<Uuid> {
        candidates[..OPTION_COUNT]
            .iter()
            .map(|candidate| candidate.id)
            .collect()
    }

    #[test]
    fn friend_without_recent_votes_is_favored() {
        let mut candidates = build_candidates(8);
        candidates[0].recent_vote_count = 0;

        assert!(measure_inclusion_rate(&candidates) > 0.75);
    }

    #[test]
    fn other_gender_is_favored_only_mildly() {
        let mut candidates = build_candidates(8);
        candidates[0].gender = Gender::M;

        assert!((0.53..0.62).contains(&measure_inclusion_rate(&candidates)));
    }

    #[test]
    fn candidate_of_gender_x_has_the_same_weight_for_every_voter() {
        let candidate = Candidate {
            gender: Gender::X,
            ..build_candidates(1).remove(0)
        };

        let weights =
            [Gender::M, Gender::F, Gender::X].map(|gender| compute_weight(&candidate, gender));

        assert_eq!(weights, [weights[0]; 3]);
    }

    #[test]
    fn position_of_an_option_is_independent_of_its_weight() {
        let mut candidates = build_candidates(4);
        candidates[0].recent_vote_count = 0;

        let draws = draw_repeatedly(&candidates, &[]);

        let first_count = draws
            .iter()
            .filter(|ids| ids[0] == candidates[0].id)
            .count();
        assert!(first_count.abs_diff(DRAW_COUNT / OPTION_COUNT) < 60);
    }

    #[test]
    fn redraw_among_eight_friends_replaces_every_option() {
        let candidates = build_candidates(8);
        let replaced_ids = list_first_ids(&candidates);

        let draws = draw_repeatedly(&candidates, &replaced_ids);

        assert!(draws.iter().flatten().all(|id| !replaced_ids.contains(id)));
    }

    #[test]
    fn redraw_among_four_friends_always_changes_the_order() {
        let candidates = build_candidates(4);
        let replaced_ids = list_first_ids(&candidates);

        let draws = draw_repeatedly(&candidates, &replaced_ids);

        assert!(
            draws
                .iter()
                .all(|ids| ids.len() == OPTION_COUNT && *ids != replaced_ids)
        );
    }

    #[test]
    fn draw_without_candidates_is_empty() {
        assert!(draw_repeatedly(&[], &[]).iter().all(Vec::is_empty));
    }
}
