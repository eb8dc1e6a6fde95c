//! The caller's IP address behind trusted proxies.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};

use crate::{error::ApiError, state::AppState};

const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The caller's IP address, for rate limits.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let ConnectInfo(peer_address) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let forwarded_address =
            find_forwarded_address(&parts.headers, state.config.trusted_proxy_count);
        let address = forwarded_address.unwrap_or(peer_address.ip());
        Ok(Self(normalize_address(address)))
    }
}

/// An IPv6 host can use any address of its /64 network, so the network counts as one caller.
fn normalize_address(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => IpAddr::V6(address & IPV6_NETWORK_MASK),
        address => address,
    }
}

/// Counts from the right, because the caller can write any entries before those of the proxies.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    headers
        .get_all("x-forwarded-for")
        .iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?
        .trim()
        .parse()
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_headers() -> HeaderMap {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", "192.0.2.1, 192.0.2.2".parse().unwrap());
        headers
    }

    #[test]
    fn ipv6_address_counts_as_its_network() {
        let address = normalize_address("2001:db8:0:1:a:b:c:d".parse().unwrap());

        assert_eq!(address.to_string(), "2001:db8:0:1::");
    }

    #[test]
    fn ipv4_mapped_address_counts_as_its_ipv4_address() {
        let address = normalize_address("::ffff:192.0.2.1".parse().unwrap());

        assert_eq!(address.to_string(), "192.0.2.1");
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(find_forwarded_address(&build_headers(), 0), None);
    }

    #[test]
    fn entry_of_the_trusted_proxy_is_used() {
        assert_eq!(
            find_forwarded_address(&build_headers(), 1),
            Some([192, 0, 2, 2].into())
        );
    }
}
