use gibyeol_server::config::Config;

use crate::stand_ins::create_default_variables;

fn get_config_error(overrides: &[(&str, &str)]) -> String {
    let address = "127.0.0.1:8080".parse().unwrap();
    let mut variables = create_default_variables("postgres://", address, &std::env::temp_dir());
    variables.extend(overrides.iter().copied());
    Config::from_variables(&variables).err().unwrap().to_string()
}

#[test]
fn config_names_a_missing_variable() {
    let error = get_config_error(&[("JWT_SECRET", "")]);

    assert_eq!(error, "the environment variable JWT_SECRET is required");
}

#[test]
fn config_rejects_a_short_jwt_secret() {
    let error = get_config_error(&[("JWT_SECRET", "short")]);

    assert_eq!(error, "JWT_SECRET has 5 bytes; the minimum is 32");
}

#[test]
fn config_requires_trusted_proxy_count_for_an_https_base_url() {
    let error = get_config_error(&[("PUBLIC_BASE_URL", "https://gibyeol.example")]);

    assert_eq!(error, "the environment variable TRUSTED_PROXY_COUNT is required");
}
