//! Gzip on the request's own thread. Actix's `Compress` middleware moves each body over 1 KiB to
//! the blocking pool and would compress an unchanged asset on every request.

use std::io::Write;

use actix_web::http::header::{AcceptEncoding, Encoding};
use actix_web::web::Bytes;
use actix_web::{HttpMessage, HttpRequest};
use flate2::Compression;
use flate2::write::GzEncoder;

pub fn accepts_gzip(request: &HttpRequest) -> bool {
    let supported_encodings = [Encoding::gzip(), Encoding::identity()];
    request.get_header::<AcceptEncoding>().is_some_and(|accepted_encodings| {
        accepted_encodings.negotiate(supported_encodings.iter()) == Some(Encoding::gzip())
    })
}

pub fn compress_body(body: &[u8], level: Compression) -> Bytes {
    let mut encoder = GzEncoder::new(Vec::with_capacity(body.len() / 2), level);
    let compressed_body = encoder.write_all(body).and_then(|()| encoder.finish());
    compressed_body.expect("writing to a Vec cannot fail").into()
}
