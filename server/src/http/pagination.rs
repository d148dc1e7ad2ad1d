//! Keyset pagination. A cursor is the sort key of a page's last item, as base64url JSON.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use garde::Validate;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u16 = 20;

#[derive(Default, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[garde(skip)]
    pub cursor: Option<String>,
    #[garde(range(min = 1, max = 500))]
    #[param(minimum = 1, maximum = 500)]
    pub limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl PageQuery {
    /// The `LIMIT` of the query. Its extra row reveals whether another page follows.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    /// Decodes the cursor. `K` uses the validating types of `values`, because a client can forge it.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else { return Ok(None) };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
        serde_json::from_slice(&json)
            .map(Some)
            .map_err(|_| ApiError::invalid_field("cursor", "is not a nextCursor of this list"))
    }

    /// Builds the page from the rows of a query limited by `get_row_limit`.
    pub fn build_page<T, K: Serialize>(
        &self,
        mut items: Vec<T>,
        get_sort_key: impl Fn(&T) -> K,
    ) -> Page<T> {
        let page_size = usize::from(self.get_page_size());
        let has_next_page = items.len() > page_size;
        items.truncate(page_size);
        let next_cursor = items.last().filter(|_| has_next_page).map(|last_item| {
            BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_sort_key(last_item)).to_string())
        });
        Page { items, next_cursor }
    }

    fn get_page_size(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}

impl<T> Page<T> {
    pub fn map<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}
