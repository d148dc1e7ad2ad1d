use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;

/// One IPv6 subscriber holds a whole /64.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::new(0xffff, 0xffff, 0xffff, 0xffff, 0, 0, 0, 0);

/// Returns the client's IPv4 address or IPv6 network.
pub fn get_client_address(request: &HttpRequest, trusted_proxy_count: usize) -> Option<IpAddr> {
    let peer_address = request.peer_addr().map(|address| address.ip());
    let address = get_forwarded_address(request, trusted_proxy_count).or(peer_address)?;
    Some(match address.to_canonical() {
        IpAddr::V6(address) => IpAddr::V6(address & IPV6_NETWORK_MASK),
        address => address,
    })
}

/// Each proxy appends the address of its peer, so only the last `trusted_proxy_count` entries are
/// trustworthy. The client can forge any earlier one.
fn get_forwarded_address(request: &HttpRequest, trusted_proxy_count: usize) -> Option<IpAddr> {
    let index_from_end = trusted_proxy_count.checked_sub(1)?;
    let headers = request.headers().get_all(X_FORWARDED_FOR);
    let mut entries = headers.flat_map(|header| header.as_bytes().split(|byte| *byte == b','));
    let entry = str::from_utf8(entries.nth_back(index_from_end)?).ok()?.trim();
    // Some proxies append the client's port.
    entry.parse().or_else(|_| entry.parse().map(|address: SocketAddr| address.ip())).ok()
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_address(forwarded_for: &str, trusted_proxy_count: usize) -> String {
        let request = TestRequest::default()
            .peer_addr("192.0.2.1:443".parse().unwrap())
            .insert_header((X_FORWARDED_FOR, forwarded_for))
            .to_http_request();
        get_client_address(&request, trusted_proxy_count).unwrap().to_string()
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(resolve_address("198.51.100.7", 0), "192.0.2.1");
    }

    #[test]
    fn entries_before_the_trusted_ones_are_ignored() {
        assert_eq!(resolve_address("203.0.113.9, 198.51.100.7, 192.0.2.2", 2), "198.51.100.7");
    }

    #[test]
    fn non_ascii_entry_does_not_hide_the_trusted_one() {
        assert_eq!(resolve_address("가, 198.51.100.7", 1), "198.51.100.7");
    }

    #[test]
    fn port_is_removed() {
        assert_eq!(resolve_address("198.51.100.7:50123", 1), "198.51.100.7");
    }

    #[test]
    fn ipv6_address_resolves_to_its_network() {
        assert_eq!(resolve_address("2001:db8:1:2:3:4:5:6", 1), "2001:db8:1:2::");
    }
}
