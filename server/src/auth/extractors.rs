//! Authorization by extractor: a handler's signature says who may call it.

use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};
use uuid::Uuid;

use super::{AuthenticatedUser, Role, UserStatus, authenticate_token};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let authorization: Authorization<Bearer> = parts
            .headers
            .typed_get()
            .ok_or(ErrorCode::Unauthenticated)?;
        authenticate_token(state, authorization.token()).await
    }
}

/// A verified student, before or after Profile Setup.
pub struct EnrolledStudent {
    pub id: Uuid,
    pub school_id: Uuid,
    pub is_suspended: bool,
}

impl FromRequestParts<AppState> for EnrolledStudent {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = AuthenticatedUser::from_request_parts(parts, state).await?;
        match (user.role, user.status, user.school_id) {
            (Role::Student, UserStatus::Verified, Some(school_id)) => Ok(Self {
                id: user.id,
                school_id,
                is_suspended: user.is_suspended,
            }),
            (Role::Student, ..) => Err(ErrorCode::NotVerified.into()),
            (Role::Moderator, ..) => Err(ErrorCode::Forbidden.into()),
        }
    }
}

/// A moderator, or a verified student with a profile.
pub struct SchoolMember {
    pub id: Uuid,
    pub school_id: Uuid,
    pub role: Role,
}

impl TryFrom<&AuthenticatedUser> for SchoolMember {
    type Error = ApiError;

    fn try_from(user: &AuthenticatedUser) -> ApiResult<Self> {
        let (UserStatus::Verified, Some(school_id)) = (user.status, user.school_id) else {
            return Err(ErrorCode::NotVerified.into());
        };
        if user.role == Role::Student && !user.has_profile {
            return Err(ErrorCode::ProfileRequired.into());
        }
        Ok(Self {
            id: user.id,
            school_id,
            role: user.role,
        })
    }
}

impl FromRequestParts<AppState> for SchoolMember {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::try_from(&AuthenticatedUser::from_request_parts(parts, state).await?)
    }
}

/// A verified student with a profile, suspended or not: enough to read, report and block.
pub struct VerifiedStudent {
    pub id: Uuid,
    pub school_id: Uuid,
    pub is_prime: bool,
    pub is_suspended: bool,
}

impl TryFrom<&AuthenticatedUser> for VerifiedStudent {
    type Error = ApiError;

    fn try_from(user: &AuthenticatedUser) -> ApiResult<Self> {
        if user.role != Role::Student {
            return Err(ErrorCode::Forbidden.into());
        }
        Ok(Self {
            id: user.id,
            school_id: SchoolMember::try_from(user)?.school_id,
            is_prime: user.is_prime,
            is_suspended: user.is_suspended,
        })
    }
}

impl FromRequestParts<AppState> for VerifiedStudent {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::try_from(&AuthenticatedUser::from_request_parts(parts, state).await?)
    }
}

/// A verified student who is not suspended: required to write anything that others receive.
pub struct ActiveStudent(pub VerifiedStudent);

impl FromRequestParts<AppState> for ActiveStudent {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let student = VerifiedStudent::from_request_parts(parts, state).await?;
        if student.is_suspended {
            return Err(ErrorCode::Suspended.into());
        }
        Ok(Self(student))
    }
}

/// A staff account of one school.
pub struct Moderator {
    pub id: Uuid,
    pub school_id: Uuid,
}

impl FromRequestParts<AppState> for Moderator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let member = SchoolMember::from_request_parts(parts, state).await?;
        if member.role != Role::Moderator {
            return Err(ErrorCode::Forbidden.into());
        }
        Ok(Self {
            id: member.id,
            school_id: member.school_id,
        })
    }
}
