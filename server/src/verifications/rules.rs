//! Who may request a verification, and the distance check.

use uuid::Uuid;

use super::schemas::{Coordinates, Enrollment};
use crate::{
    auth::UserStatus,
    error::{ApiResult, ErrorCode},
};

const MAX_DISTANCE_METERS: f64 = 500.0;
const EARTH_RADIUS_METERS: f64 = 6_371_000.0;

/// The account of a student who requests a verification.
pub struct Applicant {
    pub status: UserStatus,
    pub school_id: Option<Uuid>,
    pub has_accepted_rules: bool,
    pub requires_photo_verification: bool,
}

pub fn check_eligibility(applicant: &Applicant, enrollment: &Enrollment) -> ApiResult<()> {
    match applicant.status {
        UserStatus::Unverified | UserStatus::Pending | UserStatus::Rejected => {}
        UserStatus::Verified | UserStatus::Suspended => {
            return Err(ErrorCode::AlreadyVerified.into());
        }
        UserStatus::Deleting => return Err(ErrorCode::AccountDeleting.into()),
    }
    if !applicant.has_accepted_rules {
        return Err(ErrorCode::RulesNotAccepted.into());
    }
    // The photo must reach the moderators who required it.
    if applicant.requires_photo_verification && is_school_change(applicant, enrollment) {
        return Err(ErrorCode::Forbidden.with_field("schoolId"));
    }
    Ok(())
}

pub fn is_school_change(applicant: &Applicant, enrollment: &Enrollment) -> bool {
    applicant
        .school_id
        .is_some_and(|school_id| school_id != enrollment.school_id)
}

pub fn validate_enrollment(enrollment: &Enrollment) -> ApiResult<()> {
    if !(1..=6).contains(&enrollment.grade) {
        return Err(ErrorCode::InvalidRequest.with_field("grade"));
    }
    if !(1..=20).contains(&enrollment.class_no) {
        return Err(ErrorCode::InvalidRequest.with_field("classNo"));
    }
    Ok(())
}

pub fn validate_coordinates(coordinates: Coordinates) -> ApiResult<()> {
    if !(-90.0..=90.0).contains(&coordinates.lat) {
        return Err(ErrorCode::InvalidRequest.with_field("lat"));
    }
    if !(-180.0..=180.0).contains(&coordinates.lng) {
        return Err(ErrorCode::InvalidRequest.with_field("lng"));
    }
    Ok(())
}

pub fn is_near_school(student: Coordinates, school: Coordinates) -> bool {
    compute_distance_meters(student, school) <= MAX_DISTANCE_METERS
}

/// The haversine formula.
fn compute_distance_meters(from: Coordinates, to: Coordinates) -> f64 {
    let compute_haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let cosine_product = from.lat.to_radians().cos() * to.lat.to_radians().cos();
    let haversine = compute_haversine(to.lat - from.lat)
        + cosine_product * compute_haversine(to.lng - from.lng);
    2.0 * EARTH_RADIUS_METERS * haversine.sqrt().min(1.0).asin()
}

#[cfg(test)]
mod tests {
    use super::*;

    const SCHOOL: Coordinates = Coordinates {
        lat: 60.0,
        lng: 10.0,
    };
    const METERS_PER_LATITUDE_DEGREE: f64 = 111_194.93;

    #[test]
    fn radius_is_500_meters() {
        let move_north = |meters: f64| Coordinates {
            lat: SCHOOL.lat + meters / METERS_PER_LATITUDE_DEGREE,
            ..SCHOOL
        };

        assert!(is_near_school(move_north(499.9), SCHOOL));
        assert!(!is_near_school(move_north(500.1), SCHOOL));
    }

    #[test]
    fn longitude_degree_is_half_as_long_at_latitude_60() {
        let distance = compute_distance_meters(
            Coordinates {
                lng: 10.01,
                ..SCHOOL
            },
            SCHOOL,
        );

        assert!((distance - METERS_PER_LATITUDE_DEGREE * 0.01 / 2.0).abs() < 0.01);
    }

    #[test]
    fn distance_crosses_the_antimeridian() {
        let student = Coordinates {
            lat: 0.0,
            lng: 179.999,
        };
        let school = Coordinates {
            lat: 0.0,
            lng: -179.999,
        };

        assert!(is_near_school(student, school));
    }
}
